import { useState, type ReactElement } from "react";
import { EmptyState, List, Notice, Screen } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useDecisions } from "@/hooks/useDecisions";
import { useWording } from "@/hooks/useWording";
import { memberName } from "@/lib/activity/wordEdits";
import { heldRounds, lostItsLoan, type Decision } from "@/lib/decisions";
import { CloseCard } from "./CloseCard";
import { ConcernCard } from "./ConcernCard";
import { DecisionSheet, type Deciding } from "./DecisionSheet";
import { HeldCard } from "./HeldCard";

export function DecisionsScreen(): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const decisions = useDecisions();
  // Kept here, since a card is reused for another decision when the list changes under it.
  const [deciding, setDeciding] = useState<Deciding>();

  const acceptable = useBook((book) => book.held.filter((held) => !lostItsLoan(held, book)));
  const rounds = heldRounds(acceptable).map((round) => (
    <Notice
      key={round.memberId}
      tone="warning"
      title={t("decisions.round.title", { number: round.ids.length, name: memberName(round.memberId, wording) })}
      message={t("decisions.round.total", { amount: format.money(round.total) })}
      action={{ label: t("decisions.round.accept"), onPress: () => setDeciding({ accept: round }) }}
    />
  ));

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
        header={rounds.length > 0 ? rounds : undefined}
        empty={
          <EmptyState icon="checkmark-done-outline" title={t("decisions.empty")} message={t("decisions.emptyHint")} />
        }
      />
      {deciding && <DecisionSheet deciding={deciding} onClose={() => setDeciding(undefined)} />}
    </Screen>
  );
}
