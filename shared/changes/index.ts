import { z } from "zod";
import { idSchema, instantSchema, positionSchema, type Id, type Instant, type Position } from "@/shared/primitives";
import { cashBodies } from "./cash";
import { clientBodies } from "./clients";
import { loanBodies } from "./loans";
import { organisationBodies } from "./organisation";

/** Queues outlive app versions: a body that changes shape needs a new version, and the old one must still be read. */
export const CHANGE_VERSION = 1;

export const changeBodies = { ...organisationBodies, ...clientBodies, ...loanBodies, ...cashBodies };

export type ChangeName = keyof typeof changeBodies;
export const CHANGE_NAMES = Object.keys(changeBodies) as ChangeName[];
export type BodyOf<Name extends ChangeName> = z.infer<(typeof changeBodies)[Name]>;

export interface ChangeOf<Name extends ChangeName> {
  id: Id;
  v: typeof CHANGE_VERSION;
  name: Name;
  at: Instant;
  position?: Position;
  body: BodyOf<Name>;
}
export type Change = { [Name in ChangeName]: ChangeOf<Name> }[ChangeName];

/** What a screen hands to the store, which adds the time, the position and a payment's receipt number. */
export type Draft = {
  [Name in ChangeName]: {
    /** Given when the screen must not save twice: a draft whose id is already saved changes nothing. */
    id?: Id;
    name: Name;
    body: Omit<BodyOf<Name>, "receiptPrefix" | "receiptNo">;
  };
}[ChangeName];

const envelope = z.object({
  id: idSchema,
  v: z.literal(CHANGE_VERSION),
  at: instantSchema,
  position: positionSchema.optional(),
});
const [firstKind, ...otherKinds] = CHANGE_NAMES.map((name) =>
  envelope.extend({ name: z.literal(name), body: changeBodies[name] }),
);

export const changeSchema = z.discriminatedUnion("name", [firstKind, ...otherKinds]) as unknown as z.ZodType<Change>;
