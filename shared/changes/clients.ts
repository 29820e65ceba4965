import { z } from "zod";
import { idSchema, positionSchema } from "@/shared/primitives";
import { clientDetailsSchema } from "@/shared/records/client";

export const MAX_CLIENTS_PER_CHANGE = 1000;

const details = clientDetailsSchema.shape;
const assignment = { areaId: idSchema.nullish(), collectorId: idSchema.nullish() };

export const clientBodies = {
  "client.create": clientDetailsSchema.extend({ id: idSchema, routeOrder: z.int(), importId: idSchema.optional() }),
  /** Carries only the fields that changed, so two people's edits both stand. Null clears a field. */
  "client.edit": z.object({
    id: idSchema,
    patch: z.object({
      name: details.name.optional(),
      idNumber: details.idNumber.nullable(),
      phone: details.phone.nullable(),
      addressText: details.addressText.nullable(),
      notes: details.notes.nullable(),
      ...assignment,
    }),
  }),
  "client.delete": z.object({ id: idSchema }),
  "client.pin": positionSchema.extend({ id: idSchema }),
  "clients.assign": z.object({ ids: z.array(idSchema).min(1).max(MAX_CLIENTS_PER_CHANGE), ...assignment }),
  "route.reorder": z.object({
    order: z
      .array(z.object({ id: idSchema, routeOrder: z.int() }))
      .min(1)
      .max(MAX_CLIENTS_PER_CHANGE),
  }),
  "import.start": z.object({
    id: idSchema,
    fileName: z.string().trim().min(1).max(255),
    clientCount: z.int().min(0),
    loanCount: z.int().min(0),
  }),
  "import.undo": z.object({ id: idSchema }),
};
