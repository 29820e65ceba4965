import type { Id } from "@/shared/primitives";
import type { Loan } from "@/shared/records";
import type { LockedBook } from "./lockedBook";
import type { Slot } from "./recordCache";

const SET_FLAGS = {
  name: "set-loan-flags",
  text: `
    update records
    set live_since = case when id = any($3) then coalesce(live_since, $5) end, cancelled = id = any($4)
    where id = any($2) and type = 'loan' and business_id = $1
      and (live_since is not null, cancelled) <> (id = any($3), id = any($4))`,
};

/** The loan that a record may have closed or reopened. A new payment's is left to `closePaidLoans`. */
function loanInDoubt({ record, stored }: Slot): Id | undefined {
  if (record.type === "loan") return stored && record.id;
  if (record.type !== "entry" || record.kind === "visit") return undefined;
  return record.kind === "payment" && !stored ? undefined : record.loanId;
}

export function loansInDoubt({ cache }: LockedBook): Id[] {
  return [...new Set(cache.changed.map(loanInDoubt))].filter((id) => id !== undefined);
}

/** Replays the loans, and stores whether each is open and whether it is cancelled. */
export async function updateLoanFlags(book: LockedBook, loanIds: Id[], stamp: number): Promise<void> {
  const loans: Loan[] = [];
  for (const id of loanIds) {
    const loan = await book.get("loan", id);
    if (loan) loans.push(loan);
  }
  if (loans.length === 0) return;

  const open = await book.openAmong(loans);
  const cancelled: Id[] = [];
  for (const { id } of loans) if (await book.isCancelled(id)) cancelled.push(id);
  await book.tx.rows(SET_FLAGS, [book.businessId, loans.map((loan) => loan.id), [...open], cancelled, stamp]);
}
