import type { BodyOf } from "@/shared/changes";
import type { Format } from "@/shared/format";
import type { Day } from "@/shared/primitives";
import type { VisitOutcome } from "@/shared/records";
import type { Stop } from "./stops";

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
