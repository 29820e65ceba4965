import { z } from "zod";
import type { BodyOf } from "@/shared/changes";
import { clientDetailsSchema, type ClientDetails } from "@/shared/records";

const FIELDS = clientDetailsSchema.keyof().options;

/** A form holds an empty field as blank text, where a record leaves it out. */
export function formValuesOf(details: Partial<ClientDetails>): ClientDetails {
  return { name: "", ...Object.fromEntries(FIELDS.map((field) => [field, details[field] ?? ""])) };
}

function withoutBlanks(entered: ClientDetails): ClientDetails {
  const filled = FIELDS.filter((field) => entered[field]?.trim());
  return { name: "", ...Object.fromEntries(filled.map((field) => [field, entered[field]])) };
}

export const clientFormSchema = z.custom<ClientDetails>().transform(withoutBlanks).pipe(clientDetailsSchema);

/** Only what this user changed since opening the form, so that a colleague's edit of another field stands. */
export function clientPatch(opened: ClientDetails, entered: ClientDetails): BodyOf<"client.edit">["patch"] {
  const changed = FIELDS.filter((field) => (entered[field] || null) !== (opened[field] || null));
  return Object.fromEntries(changed.map((field) => [field, entered[field] || null]));
}
