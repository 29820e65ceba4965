import { compareEvents, type Run } from "@/shared/lending/run";
import type { Cents, Day } from "@/shared/primitives";
import type { LoanFile, MoneyEntry, Visit } from "@/shared/records";
import { runFile } from "./file";

/** `replaced` counts neither way: before its day came, a newer promise was made or the loan ended unpaid. */
export type PromiseStatus = "pending" | "kept" | "broken" | "replaced";

export interface PromiseToPay {
  visit: Visit;
  day: Day;
  amount: Cents;
  /** Paid after the visit and by the promised day. */
  paid: Cents;
  status: PromiseStatus;
}

const momentOf = ({ id, day, at }: Visit): Parameters<typeof compareEvents>[0] => ({ id, paidOn: day, paidAt: at });

/** Those that stand, oldest first. */
export function visitsOf(file: LoanFile): Visit[] {
  const visits = file.entries.filter((entry): entry is Visit => entry.kind === "visit" && !entry.voidedAt);
  return visits.sort((a, b) => compareEvents(momentOf(a), momentOf(b)));
}

export function judgePromises(visits: readonly Visit[], run: Run<MoneyEntry>, today: Day): PromiseToPay[] {
  const promises = visits.flatMap((visit) => (visit.promise ? [{ visit, ...visit.promise }] : []));
  return promises.map(({ visit, day, amount }, index) => {
    const made = momentOf(visit);
    let paid = 0;
    for (const { event } of run.movements) {
      if (event.kind === "payment" && event.paidOn <= day && compareEvents(event, made) > 0) paid += event.amount;
    }
    const closedBy = run.closed && run.closed.on <= day ? run.closed.by : undefined;
    const next = promises[index + 1];
    let status: PromiseStatus = day < today ? "broken" : "pending";
    if (paid >= amount || closedBy === "payment") status = "kept";
    else if (closedBy || (next && next.visit.day < day)) status = "replaced";
    return { visit, day, amount, paid, status };
  });
}

export function promisesOf(file: LoanFile, today: Day): PromiseToPay[] {
  return judgePromises(visitsOf(file), runFile(file), today);
}
