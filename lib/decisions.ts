import type { Book, CloseHeading } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import { paymentsOf, replayFile, type Concern, type LoanSummary } from "@/shared/digest";
import type { Cents, Id } from "@/shared/primitives";
import type { HeldChange, LoanFile, Payment } from "@/shared/records";

export type Decision = { key: string } & (
  | { kind: "held"; held: HeldChange }
  | { kind: "concern"; loan: LoanSummary; concern: Concern }
  | { kind: "close"; close: CloseHeading }
);

export function paymentIdsOf(concern: Concern): Id[] {
  return "paymentId" in concern ? [concern.paymentId] : "paymentIds" in concern ? concern.paymentIds : [];
}

/** For credit, these are the payments that left some, and the one before them that closed the loan. */
export function paymentsInQuestion(concern: Concern, file: LoanFile): Payment[] {
  const movements = concern.kind === "credit" ? replayFile(file).payments : [];
  const firstOver = movements.findIndex((movement) => movement.toCredit > 0);
  const ids = [
    ...paymentIdsOf(concern),
    ...movements.slice(firstOver > 0 ? firstOver - 1 : firstOver).map(({ id }) => id),
  ];
  return paymentsOf(file).filter((payment) => ids.includes(payment.id));
}

export function heldDecision(id: Id, accept: boolean): Draft {
  return { name: "held.decide", body: { id, accept } };
}

/** It cannot be accepted unless the phone that made its loan brings that back. */
export function lostItsLoan({ reason, change: { body } }: HeldChange, { loans }: Pick<Book, "loans">): boolean {
  return reason === "lostInRestore" && "loanId" in body && !loans.has(body.loanId);
}

/** One member's held payments, without those that they marked as mistakes. */
export interface HeldRound {
  memberId: Id;
  ids: Id[];
  total: Cents;
}

/** A collector who loses a route while offline brings back a whole round, which the Owner can accept at once. */
export function heldRounds(held: readonly HeldChange[]): HeldRound[] {
  const mistakes = new Set(
    held.flatMap(({ change }) => (change.name === "payment.requestVoid" ? change.body.entryId : [])),
  );
  const rounds = new Map<Id, HeldRound>();
  for (const { id, memberId, change } of held) {
    if (change.name !== "payment.take" || mistakes.has(id)) continue;
    const round = rounds.get(memberId) ?? { memberId, ids: [], total: 0 };
    round.ids.push(id);
    round.total += change.body.amount;
    rounds.set(memberId, round);
  }
  return [...rounds.values()].filter(({ ids }) => ids.length > 1);
}

/** Everything that waits for the Owner. Held changes come first, since their money is not in the book yet. */
export function decisionsOf({
  held,
  loans,
  unconfirmedCloses,
}: Pick<Book, "held" | "loans" | "unconfirmedCloses">): Decision[] {
  const decisions: Decision[] = [...held]
    .sort((one, other) => one.change.at.localeCompare(other.change.at))
    .map((change) => ({ key: change.id, kind: "held", held: change }));
  for (const loan of loans.values()) {
    for (const concern of loan.concerns ?? []) {
      decisions.push({
        key: `${loan.id} ${concern.kind} ${paymentIdsOf(concern).join()}`,
        kind: "concern",
        loan,
        concern,
      });
    }
  }
  for (const close of unconfirmedCloses) decisions.push({ key: close.id, kind: "close", close });
  return decisions;
}
