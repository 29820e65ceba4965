import type { Book } from "@/lib/store/types";
import type { Concern, LoanSummary } from "@/shared/digest/types";
import type { CashClose, HeldChange } from "@/shared/records";

export type Decision = { key: string } & (
  | { kind: "held"; held: HeldChange }
  | { kind: "concern"; loan: LoanSummary; concern: Concern }
  | { kind: "close"; close: CashClose }
);

function subjectOf(concern: Concern): string {
  return "paymentId" in concern ? concern.paymentId : "paymentIds" in concern ? concern.paymentIds.join() : "";
}

/** Everything that waits for the Owner. Held changes come first, since their money is not in the book yet. */
export function decisionsOf({
  held,
  loans,
  unconfirmedCloses = [],
}: Pick<Book, "held" | "loans" | "unconfirmedCloses">): Decision[] {
  const decisions: Decision[] = [...held]
    .sort((one, other) => one.change.at.localeCompare(other.change.at))
    .map((change) => ({ key: change.id, kind: "held", held: change }));
  for (const loan of loans.values()) {
    for (const concern of loan.concerns ?? []) {
      decisions.push({ key: `${loan.id} ${concern.kind} ${subjectOf(concern)}`, kind: "concern", loan, concern });
    }
  }
  for (const close of unconfirmedCloses) decisions.push({ key: close.id, kind: "close", close });
  return decisions;
}
