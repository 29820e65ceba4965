import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ProgressBar, Row, Text } from "@/components/ui";
import { statusTones } from "@/constants/theme";
import type { LoanStanding, LoanSummary } from "@/shared/digest";

interface LoanProgressProps extends Pick<LoanSummary, "frequency" | "closedBy"> {
  standing: Pick<LoanStanding, "status" | "progress" | "paidCount" | "count">;
}

/** A loan that ended unpaid owes nothing either, but a full bar would say that it was paid. */
export function LoanProgress({ frequency, closedBy, standing }: LoanProgressProps): ReactElement | null {
  const { t } = useTranslation();
  if (closedBy === "cancellation" || closedBy === "writeOff" || closedBy === "renewal") return null;
  const label = t("loans.card.progress", { paid: standing.paidCount, total: standing.count });
  return (
    <Column gap={6}>
      <ProgressBar value={standing.progress} label={label} tone={statusTones[standing.status]} />
      <Row between wrap>
        <Text variant="small">{label}</Text>
        <Text variant="small">{t(`loans.frequency.${frequency}`)}</Text>
      </Row>
    </Column>
  );
}
