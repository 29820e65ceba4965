import { startTransition, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Table, Text, type TableColumn } from "@/components/ui";
import { statusTones, type Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useWide } from "@/hooks/useWide";
import { fateText, type Fate, type ScheduleLine } from "@/lib/loans/schedule";
import { unpaidOf, type ScheduledInstalment } from "@/shared/lending";

type Line = ScheduledInstalment | ScheduleLine;

const TONES: Record<Fate, Tone> = { ...statusTones, dueToday: "info", renewed: "info", writtenOff: "warning" };
const DATE_WIDTH = 96;
const STACKED_WIDTH = 150;
/** On a phone the table starts below the first screenful. */
const FIRST_ROWS = { wide: 12, narrow: 4 };
const PAUSE_MS = 400;

/** What is in sight comes at once and the rest after a pause, so that neither typing nor opening waits for a long table. */
function useRowsInSteps(lines: readonly Line[], atFirst: number): readonly Line[] {
  // A running loan's rows change by sync, which must not shorten the page under its reader.
  const version = "status" in lines[0] || lines;
  const [settled, setSettled] = useState<typeof version>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(version)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return settled === version ? lines : lines.slice(0, atFirst);
}

/** A new loan's schedule or, with each instalment's status under its date, a running loan's. */
export function ScheduleTable({ instalments }: { instalments: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  // The table widens its columns for large text. On a phone these must wrap instead, or the total leaves the screen.
  const { fontScale } = useWindowDimensions();
  const rows = useRowsInSteps(instalments, wide ? FIRST_ROWS.wide : FIRST_ROWS.narrow);
  const totalOf = (line: Line): string => format.amount(line.principalDue + line.interestDue);

  function dateCell(line: Line): ReactElement | string {
    if (!("status" in line)) return format.day(line.dueDate);
    const isPartPaid = line.status !== "paid" && line.paidPrincipal + line.paidInterest > 0;
    return (
      <>
        <Text style={styles.main}>{format.day(line.dueDate)}</Text>
        <Text variant="strong" tone={TONES[line.fate]} style={styles.under}>
          {fateText(line, t)}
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
    : [{ title: t("loans.detail.parts"), align: "right", cell: stackedCell, width: STACKED_WIDTH / fontScale }];
  const columns: TableColumn<Line>[] = [
    { title: "#", cell: (line) => String(line.seq) },
    { title: t("terms.date"), cell: dateCell, width: DATE_WIDTH / fontScale },
    ...amounts,
  ];
  return <Table label={t("loans.detail.tab.schedule")} columns={columns} rows={rows} keyOf={(line) => line.seq} />;
}

const styles = StyleSheet.create({
  main: { fontSize: 13 },
  under: { fontSize: 12 },
});
