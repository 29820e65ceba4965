import { moneyFacts, type DocumentContext } from "@/lib/documents/context";
import { tableOf, type Report } from "@/lib/documents/report";
import { present, type Fact } from "@/lib/documents/slip";
import type { Message } from "@/lib/documents/slipText";
import { termFacts } from "@/lib/loans/termFacts";
import { scheduleTotals, trueYearlyRate, type LoanTerms, type ScheduledInstalment } from "@/shared/lending";
import { amountColumns, framed, joined } from "./frame";
import { amountOf, scheduleColumns } from "./schedule";

export interface Simulation {
  terms: LoanTerms;
  schedule: readonly ScheduledInstalment[];
  clientName?: string;
}

/** A longer schedule would swamp a chat, so its message gives the first instalments and the last. */
const MOST_LINES_IN_A_MESSAGE = 24;
const FIRST_LINES = 3;

function totalFacts(context: DocumentContext, { schedule }: Simulation): Fact[] {
  const { t } = context;
  const money = moneyFacts(context);
  const { principal, interest, total } = scheduleTotals(schedule);
  return [
    money(t("terms.principal"), principal),
    money(t("terms.interest"), interest),
    { ...money(t("reports.simulation.total"), total), strong: true },
  ];
}

function conditionFacts({ t, format }: DocumentContext, { terms, schedule }: Simulation): Fact[] {
  const yearly = trueYearlyRate(terms, schedule);
  return present([
    ...termFacts(terms, t, format),
    yearly !== undefined && { label: t("reports.simulation.yearlyRate"), value: format.percent(yearly) },
  ]);
}

export function simulationReport(context: DocumentContext, simulation: Simulation): Report {
  const { t, format, today } = context;
  const { schedule, clientName } = simulation;
  const title = t("reports.simulation.title");
  const first = moneyFacts(context)(t("reports.simulation.first"), amountOf(schedule[0]));
  const conditions = conditionFacts(context, simulation);
  const half = Math.ceil(conditions.length / 2);
  let left = scheduleTotals(schedule).total;
  const rows = schedule.map((instalment) => ({ ...instalment, left: (left -= amountOf(instalment)) }));

  return framed(context, {
    title,
    subtitle: joined([clientName, format.day(today)]),
    fileName: joined([title, today, clientName]),
    blocks: [
      { kind: "figures", figures: [...totalFacts(context, simulation), first] },
      { kind: "facts", lists: [{ facts: conditions.slice(0, half) }, { facts: conditions.slice(half) }] },
      { kind: "note", text: t("reports.simulation.note") },
      tableOf({
        title: t("reports.schedule.title"),
        items: rows,
        columns: [
          ...scheduleColumns(context, rows),
          amountColumns(context, rows)(t("reports.schedule.left"), (row) => row.left),
        ],
      }),
    ],
  });
}

export function simulationMessage(context: DocumentContext, simulation: Simulation): Message {
  const { business, t, format } = context;
  const { schedule, clientName } = simulation;
  const runs =
    schedule.length > MOST_LINES_IN_A_MESSAGE ? [schedule.slice(0, FIRST_LINES), schedule.slice(-1)] : [schedule];
  const line = (row: ScheduledInstalment): Fact =>
    moneyFacts(context)(joined([`${t("terms.instalment")} ${row.seq}`, format.day(row.dueDate)]), amountOf(row));
  return {
    business: business.name,
    title: joined([t("reports.simulation.title"), clientName]),
    sections: [
      conditionFacts(context, simulation),
      // The conditions have already named the principal.
      totalFacts(context, simulation).slice(1),
      ...runs.map((run) => run.map(line)),
    ],
    footer: t("reports.simulation.note"),
  };
}
