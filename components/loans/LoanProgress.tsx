import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ProgressBar, Row, Text } from "@/components/ui";
import { statusTones } from "@/constants/theme";
import type { LoanStanding, LoanSummary } from "@/shared/digest";

interface LoanProgressProps {
  summary: LoanSummary;
  standing: LoanStanding;
}

export function LoanProgress({ summary, standing }: LoanProgressProps): ReactElement | null {
  const { t } = useTranslation();
  if (summary.closedBy === "cancellation" || summary.closedBy === "writeOff") return null;
  const label = t("loans.card.progress", { paid: standing.paidCount, total: standing.count });
  return (
    <Column gap={6}>
      <ProgressBar value={standing.progress} label={label} tone={statusTones[standing.status]} />
      <Row between wrap>
        <Text variant="small">{label}</Text>
        <Text variant="small">{t(`loans.frequency.${summary.frequency}`)}</Text>
      </Row>
    </Column>
  );
}
