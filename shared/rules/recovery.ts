import { CHANGE_VERSION } from "@/shared/changes";
import { sumOf } from "@/shared/lending/exact";
import type { HeldChange } from "@/shared/records";
import { requireRight } from "./guards";
import type { Rules } from "./types";

export const recoveryRules: Rules<"payments.recover"> = {
  /** Each is held in its author's name, so it is let in as their own when their phone sends it again. */
  async "payments.recover"({ body: { payments } }, context) {
    requireRight(context, "manage");
    const { book, business, now: heldAt } = context;
    const entries = await book.entries([...new Set(payments.map(({ body }) => body.loanId))]);
    const inBook = new Set(entries.map(({ id }) => id));
    const lacking: typeof payments = [];
    for (const payment of payments) {
      if (!inBook.has(payment.id) && !(await book.get("held", payment.id))) lacking.push(payment);
    }

    const records = lacking.map(({ memberId, ...taken }): HeldChange => {
      const change = { ...taken, v: CHANGE_VERSION, name: "payment.take" } as const;
      return { type: "held", id: change.id, memberId, change, reason: "lostInRestore", status: "waiting", heldAt };
    });
    const details = { amount: sumOf(lacking.map(({ body }) => body.amount)) };
    return { records, facts: { entity: "business", entityId: business.id, details } };
  },
};
