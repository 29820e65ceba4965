import type { BodyOf } from "@/shared/changes";
import { clientDetailsSchema, type ClientDetails } from "@/shared/records";

const FIELDS = clientDetailsSchema.keyof().options;

/** A form holds an empty field as blank text; a record leaves it out. */
export function filledDetails(entered: ClientDetails): ClientDetails {
  const filled = FIELDS.filter((field) => entered[field]).map((field) => [field, entered[field]]);
  return Object.fromEntries(filled);
}

/** Only what this user changed since opening the form, so that a colleague's edit of another field stands. */
export function clientPatch(opened: ClientDetails, entered: ClientDetails): BodyOf<"client.edit">["patch"] {
  const changed = FIELDS.filter((field) => (entered[field] || null) !== (opened[field] || null));
  return Object.fromEntries(changed.map((field) => [field, entered[field] || null]));
}
