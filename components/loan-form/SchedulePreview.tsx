import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShareSimulationButton } from "@/components/reports/ShareSimulationButton";
import { ScheduleTable } from "@/components/loans/ScheduleTable";
import { InfoRow, InsetAmounts, Section, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { levelInstalment } from "@/lib/loans/levelInstalment";
import type { ProposedLoan } from "@/lib/loans/readForm";
import { scheduleTotals, trueYearlyRate } from "@/shared/lending";
import type { Id } from "@/shared/primitives";

/** A few days' interest compounds into a figure too long to mean anything. */
const HIGHEST_RATE_SHOWN = 1_000_000;

interface PreviewProps {
  proposed: ProposedLoan;
  clientId: Id;
}

const Figures = memo(function Figures({ proposed: { terms, schedule }, clientId }: PreviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useBook((book) => book.clients.get(clientId));
  const { interest, total } = scheduleTotals(schedule);
  const rate = trueYearlyRate(terms, schedule);
  const amounts = [
    {
      label: levelInstalment(schedule) ? t("loanForm.instalment") : t("loanForm.preview.first"),
      value: format.money(schedule[0].principalDue + schedule[0].interestDue),
    },
    { label: t("loanForm.total"), value: format.money(total) },
  ];

  return (
    <>
      <InsetAmounts amounts={amounts} />
      <InfoRow label={t("loanForm.preview.totalInterest")} value={format.money(interest)} />
      {rate !== undefined && (
        <InfoRow
          label={t("loanForm.preview.yearlyRate")}
          value={
            rate > HIGHEST_RATE_SHOWN
              ? t("loanForm.preview.over", { percent: format.percent(HIGHEST_RATE_SHOWN) })
              : format.percent(rate, 1)
          }
        />
      )}
      <InfoRow label={t("loanForm.preview.lastDue")} value={format.day(schedule[schedule.length - 1].dueDate)} />
      <ShareSimulationButton small terms={terms} schedule={schedule} clientName={client?.name} phone={client?.phone} />
      <ScheduleTable instalments={schedule} />
    </>
  );
});

export function SchedulePreview({ proposed, clientId = "" }: Partial<PreviewProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("loanForm.preview.title")} icon="calculator-outline">
      {proposed ? (
        <Figures proposed={proposed} clientId={clientId} />
      ) : (
        <Text tone="muted">{t("loanForm.preview.empty")}</Text>
      )}
    </Section>
  );
}
