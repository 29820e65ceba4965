import type { Change } from "@/shared/changes";
import { dayOf } from "@/shared/days";
import type { BookRecord, CashLine, HeldChange, Loan } from "@/shared/records";

function line(facts: Omit<CashLine, "type" | "voided">, voidedAt?: string): CashLine {
  const { id, kind, memberId, day, at, amount, tender } = facts;
  return { type: "cashLine", id, kind, memberId, day, at, amount, tender, voided: voidedAt !== undefined };
}

function lentLine(
  loan: Pick<Loan, "id" | "terms" | "handedOver" | "deletedAt">,
  at: string,
  keptBack = 0,
): CashLine | undefined {
  const { id, handedOver, terms, deletedAt } = loan;
  return handedOver && line({ ...handedOver, id, at, kind: "lent", amount: terms.principal - keptBack }, deletedAt);
}

/** The money that a record moved through a member's hands, if any. */
export function cashLineOf(record: BookRecord): CashLine | undefined {
  if (record.type === "cashLine") return record;
  if (record.type === "loan") return lentLine(record, record.createdAt, record.renews?.balance);
  if (record.type === "cashEntry") return line({ ...record, at: record.createdAt, tender: "cash" }, record.voidedAt);
  if (record.type !== "entry" || (record.kind !== "payment" && record.kind !== "refund")) return undefined;
  const { id, paidOn: day, paidAt: at, amount, tender, voidedAt } = record;
  return record.kind === "payment"
    ? line({ id, day, at, amount, tender, kind: "collected", memberId: record.collectorId }, voidedAt)
    : line({ id, day, at, amount, tender, kind: "refund", memberId: record.memberId }, voidedAt);
}

/** The line that a change would make. */
export function cashLineOfChange({ id, at, name, body }: Change): CashLine | undefined {
  switch (name) {
    case "payment.take":
      return line({ ...body, id, at, day: body.paidOn, kind: "collected", memberId: body.collectorId });
    case "loan.refund":
      return line({ ...body, id, at, day: body.paidOn, kind: "refund" });
    case "loan.create":
      return lentLine(body, at);
    case "loan.renew":
      return lentLine(body, at, body.balance);
    case "cash.record":
      return line({ ...body, id, at, tender: "cash" });
    default:
      return undefined;
  }
}

/** A held change counts in its author's cash until the Owner decides: from a fast clock, on the day that it arrived. */
export function cashLineOfHeld({ change, heldAt }: HeldChange, timeZone: string): CashLine | undefined {
  const made = cashLineOfChange(change);
  const arrivedOn = dayOf(heldAt, timeZone);
  return made && made.day > arrivedOn ? { ...made, day: arrivedOn, at: heldAt } : made;
}
