import type { Me, SignedIn } from "@/shared/protocol";
import { ROLES, type Business, type Member, type Role } from "@/shared/records";

export const FIXED_CODE = "123456";

/** One user for each role. They sign in as owner@example.com, collector@example.com and viewer@example.com. */
export const FIXED_MEMBERS = Object.fromEntries(
  ROLES.map((role) => [
    role,
    {
      type: "member",
      id: `member-${role}`,
      userId: `user-of-${role}`,
      email: `${role}@example.com`,
      name: `Test ${role}`,
      role,
      areaIds: [],
      active: true,
    },
  ]),
) as Record<Role, Member>;

export function meOf({ id, userId, email, role, active }: Member, business: Business): Me {
  const membership = { businessId: business.id, businessName: business.name, memberId: id, role };
  return { user: { id: userId, email }, memberships: active ? [membership] : [], invitations: [] };
}

/** Both tokens are the member's id. */
export function signedInAs(member: Member, business: Business): SignedIn {
  return { sessionToken: member.id, refreshToken: member.id, me: meOf(member, business) };
}
