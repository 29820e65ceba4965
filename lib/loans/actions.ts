import type { LoanState } from "@/shared/lending";
import { can } from "@/shared/permissions";
import type { LoanFile, Member } from "@/shared/records";
import { hasStandingPayments } from "@/shared/rules";

const LOAN_ACTIONS = [
  "renew",
  "edit",
  "moveDates",
  "refund",
  "waiver",
  "discount",
  "writeOff",
  "cancel",
  "delete",
] as const;
export type LoanAction = (typeof LOAN_ACTIONS)[number];

/** What this member can do to the loan as it stands, besides paying and voiding. */
export function actionsOn({ loan, entries }: LoanFile, state: LoanState, me: Member): LoanAction[] {
  const manages = can(me, "manage");
  const adjusts = manages && !state.closed;
  const unpaid = !hasStandingPayments(entries);
  const isOwnLending = loan.handedOver?.memberId === me.id && loan.terms.principal <= (me.lendingLimit ?? 0);
  const offered: Record<LoanAction, boolean> = {
    renew: can(me, "lend") && !state.closed,
    edit: unpaid && state.status !== "cancelled" && (manages || (can(me, "lend") && isOwnLending)),
    moveDates: adjusts && state.nextDue !== undefined,
    refund: manages && state.credit > 0,
    waiver: adjusts && state.charges > 0,
    discount: adjusts,
    writeOff: adjusts,
    cancel: adjusts,
    delete: manages && unpaid,
  };
  return LOAN_ACTIONS.filter((action) => offered[action]);
}
