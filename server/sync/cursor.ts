import { z } from "zod";
import { ApiError } from "@/server/http/errors";
import { hashOf } from "@/server/secrets";
import type { Access } from "@/server/storage/access";
import { idSchema } from "@/shared/primitives";

/** The parts of a full copy, in the order that gets a collector on the road soonest. */
export const COPY_PARTS = ["settingsAndClients", "openLoans", "otherLoans", "cashRecords", "cashLines"] as const;

const stampSchema = z.int().min(0);
const copyPlaceSchema = z.object({
  part: z.enum(COPY_PARTS),
  afterStamp: stampSchema.optional(),
  afterLoan: idSchema.optional(),
});
const cursorSchema = z.object({
  epoch: z.string(),
  scope: z.string(),
  stamp: stampSchema,
  copy: copyPlaceSchema.optional(),
});

export type CopyPlace = z.infer<typeof copyPlaceSchema>;

export interface Place {
  /** The last stamp that the device has or, during a full copy, the counter at which the copy began. */
  stamp: number;
  copy?: CopyPlace;
}

/** The version of what a member may see. It follows from their rights, so no write can forget to raise it. */
function scopeOf({ businessId, member }: Access): string {
  return hashOf([businessId, member.id, member.role, ...[...member.areaIds].sort()].join()).slice(0, 16);
}

export function cursorAt(access: Access, place: Place): string {
  return Buffer.from(JSON.stringify({ epoch: access.epoch, scope: scopeOf(access), ...place })).toString("base64url");
}

function decode(cursor: string): z.infer<typeof cursorSchema> {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("malformed", "since: not a cursor that this server gave.");
  }
}

/** Undefined when the device needs a full copy. A cursor grants nothing: every page is read under the caller's rights. */
export function placeOf(access: Access, cursor: string | undefined): Place | undefined {
  if (!cursor) return undefined;
  const { epoch, scope, ...place } = decode(cursor);
  return epoch === access.epoch && scope === scopeOf(access) && place.stamp <= access.counter ? place : undefined;
}
