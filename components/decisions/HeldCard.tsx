import type { ReactElement } from "react";
import { DeedRow } from "@/components/activity/DeedRow";
import { Button, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useChangeTeller } from "@/hooks/useChangeTeller";
import { useWording } from "@/hooks/useWording";
import { memberName } from "@/lib/activity/wordEdits";
import { heldDecision, lostItsLoan } from "@/lib/decisions";
import type { HeldChange } from "@/shared/records";
import { DecideButton } from "./DecideButton";
import { DecisionCard } from "./DecisionCard";
import type { Deciding } from "./DecisionSheet";

/** The usual words for these speak to the change's author. */
const RETOLD = ["memberInactive", "outsideYourAreas", "overLendingLimit", "notAllowed", "missing"] as const;

export function HeldCard({ held, onDecide }: { held: HeldChange; onDecide(deciding: Deciding): void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const deed = useChangeTeller()(held.change, held.memberId);
  const hasNoLoan = useBook((book) => lostItsLoan(held, book));
  const retold = RETOLD.find((reason) => reason === held.reason);

  const actions = (
    <>
      <Button
        small
        grow
        variant="secondary"
        label={t("decisions.held.dismiss")}
        onPress={() => onDecide({ dismiss: held })}
      />
      <DecideButton key={held.id} label={t("decisions.held.accept")} drafts={[heldDecision(held.id, true)]} />
    </>
  );
  return (
    <DecisionCard kind={t("decisions.kind.held")} about={deed.details.subject} tone="warning" actions={actions}>
      <DeedRow deed={deed} />
      <Text>
        {retold
          ? t(`decisions.held.because.${retold}`, { name: memberName(held.memberId, wording) })
          : t(`refusal.${held.reason}`)}
      </Text>
      {hasNoLoan && <Text variant="strong">{t("decisions.held.loanLost")}</Text>}
    </DecisionCard>
  );
}
