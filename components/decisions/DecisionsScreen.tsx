import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, List, Screen } from "@/components/ui";
import { useDecisions } from "@/hooks/useDecisions";
import type { Decision } from "@/lib/decisions";
import { CloseCard } from "./CloseCard";
import { ConcernCard } from "./ConcernCard";
import { DecisionSheet, type Deciding } from "./DecisionSheet";
import { HeldCard } from "./HeldCard";

export function DecisionsScreen(): ReactElement {
  const { t } = useTranslation();
  const decisions = useDecisions();
  // Kept here, since a card is reused for another decision when the list changes under it.
  const [deciding, setDeciding] = useState<Deciding>();

  function renderDecision(decision: Decision): ReactElement {
    if (decision.kind === "held") return <HeldCard held={decision.held} onDecide={setDeciding} />;
    if (decision.kind === "close") return <CloseCard close={decision.close} />;
    return <ConcernCard loan={decision.loan} concern={decision.concern} onDecide={setDeciding} />;
  }

  return (
    <Screen title={t("decisions.title")} scroll={false} narrow>
      <List
        data={decisions}
        keyOf={(decision) => decision.key}
        kindOf={(decision) => decision.kind}
        renderItem={renderDecision}
        empty={
          <EmptyState icon="checkmark-done-outline" title={t("decisions.empty")} message={t("decisions.emptyHint")} />
        }
      />
      {deciding && <DecisionSheet deciding={deciding} onClose={() => setDeciding(undefined)} />}
    </Screen>
  );
}
