import type { AuditEntry, AuditFacts, Member } from "@/shared/records";
import { randomId } from "./secrets";

/** The audit entry for what a member does by a direct call, where there is no change to write it from. */
export function auditOf(
  action: AuditEntry["action"],
  by: Member,
  now: Date,
  facts: Partial<AuditFacts> = {},
): AuditEntry {
  const at = now.toISOString();
  const aboutThem: AuditFacts = { entity: "member", entityId: by.id, details: { subject: by.name } };
  return { id: randomId(), action, memberId: by.id, userId: by.userId, at, receivedAt: at, ...aboutThem, ...facts };
}
