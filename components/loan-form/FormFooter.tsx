import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, InfoRow, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { LoanForm } from "@/hooks/useLoanForm";
import { levelInstalment } from "@/lib/loans/levelInstalment";
import { scheduleTotals, type ScheduledInstalment } from "@/shared/lending";

/** Stays in sight while typing, since on a phone the preview is far below the fields. */
export function ScheduleLine({ schedule }: { schedule: readonly ScheduledInstalment[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const level = levelInstalment(schedule);
  const figures = { number: format.number(schedule.length), total: format.money(scheduleTotals(schedule).total) };
  return (
    <Text variant="strong" align="center">
      {level
        ? t("loanForm.preview.level", { ...figures, amount: format.money(level) })
        : t("loanForm.preview.uneven", figures)}
    </Text>
  );
}

export function FormFooter({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { proposed, purpose } = form;
  const copying = purpose.kind === "create" && (form.values.underWay || form.savedCount > 0);
  return (
    <>
      <ErrorNotice message={form.saveError} />
      {proposed && <ScheduleLine schedule={proposed.schedule} />}
      {proposed && purpose.kind === "renew" && proposed.terms.principal >= purpose.balance && (
        <InfoRow
          strong
          label={t("loanForm.renewal.handOver")}
          value={format.money(proposed.terms.principal - purpose.balance)}
        />
      )}
      <Row align="stretch">
        {copying && (
          <Button
            small
            grow
            variant="secondary"
            label={t("loanForm.saveAnother")}
            onPress={() => form.submit("another")}
          />
        )}
        <Button small={copying} grow label={t("loanForm.save")} onPress={() => form.submit("open")} />
      </Row>
    </>
  );
}
