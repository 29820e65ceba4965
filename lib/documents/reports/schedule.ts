import type { DocumentContext } from "@/lib/documents/context";
import type { Column } from "@/lib/documents/report";
import type { ScheduledInstalment } from "@/shared/lending";
import type { Cents } from "@/shared/primitives";
import { amountColumns } from "./frame";

export const amountOf = (instalment: ScheduledInstalment): Cents => instalment.principalDue + instalment.interestDue;

export function scheduleColumns(
  context: DocumentContext,
  schedule: readonly ScheduledInstalment[],
): Column<ScheduledInstalment>[] {
  const { t, format } = context;
  const summed = amountColumns(context, schedule);
  return [
    { heading: t("reports.number"), holds: "code", cell: ({ seq }) => String(seq), total: t("terms.total") },
    { heading: t("reports.schedule.dueDate"), holds: "code", cell: ({ dueDate }) => format.day(dueDate) },
    summed(t("terms.principal"), ({ principalDue }) => principalDue),
    summed(t("terms.interest"), ({ interestDue }) => interestDue),
    summed(t("terms.instalment"), amountOf),
  ];
}
