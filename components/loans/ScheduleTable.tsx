import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Table, Text, type TableColumn } from "@/components/ui";
import { statusTones } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { unpaidOf, type Instalment, type ScheduledInstalment } from "@/shared/lending";

type Line = ScheduledInstalment | Instalment;

const STATUS_WIDTH = 78;

/** A new loan's schedule or, with each instalment's status under its date, a running loan's. */
export function ScheduleTable({ instalments }: { instalments: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const year = useToday().slice(0, 4);

  function dateCell(line: Line): ReactElement | string {
    const date = line.dueDate.startsWith(year) ? format.shortDay(line.dueDate) : format.numericDay(line.dueDate);
    if (!("status" in line)) return date;
    const isPartPaid = line.status !== "paid" && line.paidPrincipal + line.paidInterest > 0;
    return (
      <>
        <Text style={styles.date}>{date}</Text>
        <Text variant="strong" tone={statusTones[line.status]} style={styles.status}>
          {t(`instalmentStatus.${line.status}`)}
          {isPartPaid && `\n${t("loans.detail.left", { amount: format.amount(unpaidOf(line)) })}`}
        </Text>
      </>
    );
  }

  const columns: TableColumn<Line>[] = [
    { title: "#", cell: (line) => String(line.seq) },
    { title: t("terms.date"), cell: dateCell, width: "status" in instalments[0] ? STATUS_WIDTH : undefined },
    { title: t("terms.total"), align: "right", cell: (line) => format.amount(line.principalDue + line.interestDue) },
    { title: t("terms.principal"), align: "right", cell: (line) => format.amount(line.principalDue) },
    { title: t("terms.interest"), align: "right", cell: (line) => format.amount(line.interestDue) },
  ];
  return (
    <Table label={t("loans.detail.tab.schedule")} columns={columns} rows={instalments} keyOf={(line) => line.seq} />
  );
}

const styles = StyleSheet.create({
  date: { fontSize: 13 },
  status: { fontSize: 12 },
});
