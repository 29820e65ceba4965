import { z } from "zod";
import { amountSchema, daySchema, emailSchema, idSchema, nameSchema } from "@/shared/primitives";
import { ROLES, settingsSchema } from "@/shared/records/business";

const memberSchema = z.object({
  name: nameSchema,
  role: z.enum(ROLES),
  areaIds: z.array(idSchema).max(500),
  lendingLimit: amountSchema.optional(),
});

// In a patch, an absent field is left alone and null clears it.
export const organisationBodies = {
  "business.edit": z.object({ patch: settingsSchema.extend({ logoKey: idSchema.nullable() }).partial() }),
  "area.save": z.object({ id: idSchema, name: nameSchema }),
  "area.delete": z.object({ id: idSchema }),
  "holiday.add": z.object({ id: idSchema, date: daySchema, label: z.string().trim().max(120) }),
  "holiday.delete": z.object({ id: idSchema }),
  "member.invite": memberSchema.extend({ id: idSchema, email: emailSchema }),
  "member.edit": z.object({
    id: idSchema,
    patch: memberSchema.extend({ active: z.boolean(), lendingLimit: amountSchema.nullable() }).partial(),
  }),
  /** Moves one collector's areas and assigned clients to another. */
  "route.handOver": z.object({ fromMemberId: idSchema, toMemberId: idSchema }),
  /** Accepting also accepts the held client or loan that the change depends on. */
  "held.decide": z.object({ id: idSchema, accept: z.boolean() }),
};
