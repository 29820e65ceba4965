import type { ReactElement } from "react";
import { openCashDay } from "@/components/cash/dayLinks";
import { Button, ListRow } from "@/components/ui";
import { useWording } from "@/hooks/useWording";
import { memberName } from "@/lib/activity/wordEdits";
import type { CloseHeading } from "@/lib/store/types";
import { DecisionCard } from "./DecisionCard";

export function CloseCard({ close }: { close: CloseHeading }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const name = memberName(close.memberId, wording);
  return (
    <DecisionCard
      kind={t("decisions.kind.close")}
      about={name}
      tone="promise"
      actions={<Button small grow label={t("decisions.close.open")} onPress={() => openCashDay(close)} />}
    >
      <ListRow
        icon="wallet-outline"
        tone="promise"
        title={name}
        subtitle={`${t("decisions.close.counted")} · ${format.day(close.day)}`}
        value={format.money(close.counted)}
      />
    </DecisionCard>
  );
}
