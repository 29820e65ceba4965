import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, InsetAmounts, Pill, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { PreviewRow } from "@/lib/import/preview";

const joined = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(" · ");

function LoanFigures({ loan }: { loan: NonNullable<PreviewRow["loan"]> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { terms, dueDates, instalment, total, paid, overdue, daysLate, sameAsRow } = loan;
  const byRate = terms.agreedInterest === undefined;
  const frequency =
    terms.frequency === "custom" ? t("importer.answer.halfMonthly") : t(`loans.frequency.${terms.frequency}`);
  return (
    <>
      <Text variant="small" tone="ink">
        {joined(
          t("importer.preview.terms", { principal: format.money(terms.principal), day: format.day(terms.startDate) }),
          t("activity.instalments", { count: terms.count }),
          terms.count > 1 && frequency,
          byRate && `${format.percent(terms.ratePct, 4)} ${t(`loans.ratePeriod.${terms.ratePeriod}`).toLowerCase()}`,
          byRate && t(`loans.method.${terms.method}`),
        )}
        {"\n"}
        {t("importer.preview.first", { amount: format.money(instalment), day: format.day(dueDates[0]) })}
      </Text>
      <InsetAmounts
        amounts={[
          { label: t("terms.total"), value: format.money(total) },
          { label: t("importer.preview.paid"), value: format.money(paid) },
          { label: t("terms.balance"), value: format.money(total - paid) },
        ]}
      />
      <Row wrap>
        {overdue > 0 ? (
          <Pill tone="danger" label={t("importer.preview.late", { amount: format.money(overdue), count: daysLate })} />
        ) : (
          <Pill tone="success" label={paid === total ? t("status.paid") : t("importer.preview.upToDate")} />
        )}
        {sameAsRow !== undefined && <Pill tone="warning" label={t("importer.preview.sameAs", { row: sameAsRow })} />}
      </Row>
    </>
  );
}

/** One row of the file, as it was understood. */
export function PreviewRowCard({ row: { number, client, loan } }: { row: PreviewRow }): ReactElement {
  const { t } = useTranslation();
  const { idNumber, phone, addressText, area, collector, notes } = client;
  return (
    <Card white>
      <Column gap={2}>
        <Text variant="label">
          {joined(t("importer.row", { row: number }), !client.isNew && t("importer.preview.knownClient"))}
        </Text>
        <Text variant="title">{client.name}</Text>
        <Text variant="small">{joined(idNumber, phone, addressText, area, collector)}</Text>
        {notes && (
          <Text variant="small" numberOfLines={2}>
            {joined(...notes.split("\n"))}
          </Text>
        )}
      </Column>
      {loan && <LoanFigures loan={loan} />}
    </Card>
  );
}
