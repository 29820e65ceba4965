import { startTransition, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Table, Text, type TableColumn } from "@/components/ui";
import { statusTones } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useWide } from "@/hooks/useWide";
import { unpaidOf, type Instalment, type ScheduledInstalment } from "@/shared/lending";

type Line = ScheduledInstalment | Instalment;

const DATE_WIDTH = 96;
const STACKED_WIDTH = 150;
const FIRST_ROWS = 12;
const PAUSE_MS = 400;

/** A screenful comes at once and the rest after a pause, so that neither typing nor opening waits for a long table. */
function useRowsInSteps(lines: readonly Line[]): readonly Line[] {
  // A running loan's rows change by sync, which must not shorten the page under its reader.
  const version = "status" in lines[0] || lines;
  const [settled, setSettled] = useState<typeof version>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(version)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return settled === version ? lines : lines.slice(0, FIRST_ROWS);
}

/** A new loan's schedule or, with each instalment's status under its date, a running loan's. */
export function ScheduleTable({ instalments }: { instalments: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const rows = useRowsInSteps(instalments);
  const totalOf = (line: Line): string => format.amount(line.principalDue + line.interestDue);

  function dateCell(line: Line): ReactElement | string {
    if (!("status" in line)) return format.day(line.dueDate);
    const isPartPaid = line.status !== "paid" && line.paidPrincipal + line.paidInterest > 0;
    return (
      <>
        <Text style={styles.main}>{format.day(line.dueDate)}</Text>
        <Text variant="strong" tone={statusTones[line.status]} style={styles.under}>
          {t(`instalmentStatus.${line.status}`)}
          {isPartPaid && `\n${t("loans.detail.left", { amount: format.amount(unpaidOf(line)) })}`}
        </Text>
      </>
    );
  }

  // Three amounts side by side do not fit a phone.
  const stackedCell = (line: Line): ReactElement => (
    <>
      <Text variant="strong" style={styles.main}>
        {totalOf(line)}
      </Text>
      <Text tone="muted" align="right" style={styles.under}>
        {`${format.amount(line.principalDue)} + ${format.amount(line.interestDue)}`}
      </Text>
    </>
  );

  const amounts: TableColumn<Line>[] = wide
    ? [
        { title: t("terms.principal"), align: "right", cell: (line) => format.amount(line.principalDue) },
        { title: t("terms.interest"), align: "right", cell: (line) => format.amount(line.interestDue) },
        { title: t("terms.total"), align: "right", cell: totalOf },
      ]
    : [{ title: t("loans.detail.parts"), align: "right", cell: stackedCell, width: STACKED_WIDTH }];
  const columns: TableColumn<Line>[] = [
    { title: "#", cell: (line) => String(line.seq) },
    { title: t("terms.date"), cell: dateCell, width: DATE_WIDTH },
    ...amounts,
  ];
  return <Table label={t("loans.detail.tab.schedule")} columns={columns} rows={rows} keyOf={(line) => line.seq} />;
}

const styles = StyleSheet.create({
  main: { fontSize: 13 },
  under: { fontSize: 12 },
});
