import type { BodyOf } from "@/shared/changes";
import type { Format } from "@/shared/format";
import type { Day } from "@/shared/primitives";
import type { VisitOutcome } from "@/shared/records";
import type { Stop } from "./stop";

export interface VisitForm {
  outcome?: VisitOutcome;
  note: string;
  promised: boolean;
  promisedDay: Day;
  /** As typed. */
  promisedAmount: string;
}

interface VisitReading {
  body?: BodyOf<"visit.record">;
  problem?: "noReason" | "pastDay" | "noAmount" | "overBalance";
}

export function readVisit(form: VisitForm, stop: Stop, day: Day, format: Format): VisitReading {
  if (!form.outcome) return { problem: "noReason" };
  const body = { loanId: stop.id, day, outcome: form.outcome, note: form.note.trim() || undefined };
  if (!form.promised) return { body };

  const amount = format.readAmount(form.promisedAmount);
  if (form.promisedDay < day) return { problem: "pastDay" };
  if (!amount) return { problem: "noAmount" };
  if (amount > stop.standing.balance) return { problem: "overBalance" };
  return { body: { ...body, promise: { day: form.promisedDay, amount } } };
}

/** A client who is not there is not there for any of their loans. */
export function isAbsence(outcome: VisitOutcome | undefined): boolean {
  return outcome === "notHome" || outcome === "closed";
}

/** Visited, and yet to be called on again before the day ends. */
export function awaitsReturn({ standing: { visited, collected, promise } }: Stop, day: Day): boolean {
  return visited !== undefined && collected === 0 && (promise ? promise.day === day : visited === "comeLater");
}

/** The day of the last promise, when it was broken and nothing has been paid since. */
export function brokenPromiseDay({ loan: { promise, lastPaid } }: Stop, day: Day): Day | undefined {
  return promise && promise.day < day && (!lastPaid || lastPaid[0] <= promise.day) ? promise.day : undefined;
}
