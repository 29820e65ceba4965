import { z } from "zod";
import type { Translate } from "@/lib/i18n";
import type { Book } from "@/lib/store/types";
import { changeBodies, type BodyOf, type Draft } from "@/shared/changes";
import type { Format } from "@/shared/format";
import { amountSchema, type Id } from "@/shared/primitives";
import type { Client, Member } from "@/shared/records";
import { patched } from "@/shared/rules/edits";
import { releaseDrafts } from "./assignments";

export type MemberDetails = Omit<BodyOf<"member.invite">, "id">;
export type MemberValues = Omit<MemberDetails, "lendingLimit"> & { lends: boolean; limit: string };

export function memberValues(member: Member | undefined, format: Format): MemberValues {
  const { name = "", email = "", role = "collector", areaIds = [], lendingLimit } = member ?? {};
  return {
    name,
    email,
    role,
    areaIds,
    lends: lendingLimit !== undefined,
    limit: lendingLimit ? format.typed(lendingLimit) : "",
  };
}

export function memberFormSchema(
  inviting: boolean,
  format: Format,
  t: Translate,
): z.ZodType<MemberDetails, MemberValues> {
  const { name, email, role, areaIds } = changeBodies["member.invite"].shape;
  return z
    .object({ name, email: inviting ? email : z.string(), role, areaIds, lends: z.boolean(), limit: z.string() })
    .refine(
      (values) =>
        values.role !== "collector" || !values.lends || amountSchema.safeParse(format.readAmount(values.limit)).success,
      {
        path: ["limit"],
        error: t("invalid.amount", { example: format.amount(50_000_000) }),
        when: () => true,
      },
    )
    .transform(({ lends, limit, ...details }) =>
      details.role === "collector"
        ? { ...details, lendingLimit: lends ? format.readAmount(limit) : undefined }
        : { ...details, areaIds: [] },
    );
}

/** Carries only what differs from `before`, so that another Owner's edit of the other fields stands. */
export function memberEdit(
  before: Member,
  { email, lendingLimit, ...details }: MemberDetails & { active?: boolean },
  clients: readonly Client[],
): Draft[] {
  const changes = Object.entries(patched(before, { ...details, lendingLimit: lendingLimit ?? null }).changed);
  const patch = Object.fromEntries(changes.map(([field, [, after]]) => [field, after]));
  if (changes.length === 0) return [];
  // An Owner has no areas, and keeps their clients in all of them.
  const lost = details.role === "owner" ? [] : before.areaIds.filter((id) => !details.areaIds.includes(id));
  return [{ name: "member.edit", body: { id: before.id, patch } }, ...releaseDrafts(before.id, lost, clients)];
}

/** Inviting a former member brings them back, so that one person keeps one history. */
export function invitation(
  details: MemberDetails,
  { members, clients }: Pick<Book, "members" | "clients">,
  id: Id,
): Draft[] {
  const former = members.find((member) => !member.active && member.email === details.email);
  return former
    ? memberEdit(former, { ...details, active: true }, [...clients.values()])
    : [{ name: "member.invite", body: { ...details, id } }];
}
