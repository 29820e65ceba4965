import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card } from "@/components/ui";
import { useToday } from "@/hooks/useToday";
import { scheduleLines } from "@/lib/loans/schedule";
import type { LoanState } from "@/shared/lending";
import { ScheduleTable } from "./ScheduleTable";

const MOST_PAID_SHOWN = 5;

/** Opens at the last paid instalment, so that a long loan's next one is in sight. */
export const LoanSchedule = memo(function LoanSchedule({ state }: { state: LoanState }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const instalments = scheduleLines(state, useToday());
  const firstOpen = instalments.findIndex((instalment) => instalment.status !== "paid");
  const folded = unfolded || firstOpen <= MOST_PAID_SHOWN ? 0 : firstOpen - 1;
  return (
    <Card>
      {folded > 0 && (
        <Button
          small
          variant="ghost"
          icon="chevron-up"
          label={t("loans.detail.showPaid", { count: folded })}
          onPress={() => setUnfolded(true)}
        />
      )}
      <ScheduleTable instalments={instalments.slice(folded)} />
    </Card>
  );
});
