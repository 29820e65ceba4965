import { z } from "zod";
import { amountSchema, centsSchema, daySchema, idSchema, reasonSchema } from "@/shared/primitives";
import { CASH_ENTRY_KINDS, CASH_LINE_KINDS, EXPENSE_CATEGORIES } from "@/shared/records/cash";
import { TENDERS } from "@/shared/records/loan";

export const MAX_LINES_PER_CLOSE = 5000;

const membersDay = z.object({ memberId: idSchema, day: daySchema, note: reasonSchema.optional() });
const closedLine = z.object({
  id: idSchema,
  kind: z.enum(CASH_LINE_KINDS),
  amount: centsSchema,
  tender: z.enum(TENDERS),
});

export const cashBodies = {
  "cash.record": membersDay.extend({
    kind: z.enum(CASH_ENTRY_KINDS),
    amount: amountSchema,
    category: z.enum(EXPENSE_CATEGORIES).optional(),
  }),
  "cash.void": z.object({ id: idSchema, reason: reasonSchema }),
  "cash.close": membersDay.extend({ lines: z.array(closedLine).max(MAX_LINES_PER_CLOSE), counted: centsSchema }),
  "cash.confirm": z.object({ id: idSchema, received: centsSchema }),
};
