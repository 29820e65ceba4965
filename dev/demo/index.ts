import { addMember, change, createBusiness, newId, signIn, type Actor, type Site } from "@/dev/apiClient";
import type { Change } from "@/shared/changes";
import { addDays, dayOf } from "@/shared/days";
import { ROUTE_ORDER_STEP, type Role } from "@/shared/records";
import { historyOf } from "./history";
import { inventedDetails, OWNER, ROUNDS, VIEWER } from "./people";

const TIME_ZONE = "America/Bogota";

async function fillBook(site: Site, owner: Actor): Promise<void> {
  const today = dayOf(new Date().toISOString(), TIME_ZONE);
  const ownerId = owner.memberId;
  const changes: Change[] = [
    change("business.edit", { patch: { hideZeroCents: true, tracksCash: true } }),
    change("cash.record", { kind: "capitalIn", memberId: ownerId, day: addDays(today, -150), amount: 30_000_000_00 }),
  ];
  let index = 0;
  let receiptNo = 0;

  for (const round of ROUNDS) {
    const areaId = newId();
    await owner.save([change("area.save", { id: areaId, name: round.area })]);
    const collectorId = newId();
    const lendingLimit = round === ROUNDS[0] ? 1_000_000_00 : undefined;
    await addMember(site, owner, {
      id: collectorId,
      role: "collector",
      areaIds: [areaId],
      lendingLimit,
      ...round.collector,
    });
    changes.push(change("cash.record", { kind: "float", memberId: collectorId, day: today, amount: 200_000_00 }));

    for (const name of round.clients) {
      const clientId = newId();
      const { details, position } = inventedDetails(name, index, round.centre);
      changes.push(
        change("client.create", {
          id: clientId,
          ...details,
          areaId,
          collectorId,
          routeOrder: index * ROUTE_ORDER_STEP,
        }),
        change("client.pin", { id: clientId, ...position }),
        ...historyOf({ clientId, index: index++, ownerId, collectorId, nextReceiptNo: () => ++receiptNo }, today),
      );
    }
  }
  await addMember(site, owner, { id: newId(), role: "viewer", areaIds: [], ...VIEWER });
  await owner.save(changes);
}

/** Makes the demo business through the API unless it is already there, and gives its test logins. */
export async function seedDemo(site: Site): Promise<{ email: string; role: Role }[]> {
  const user = await signIn(site, OWNER.email);
  if (user.me.memberships.length === 0) {
    const owner = await createBusiness(user, {
      name: "La Esquina (invented demo)",
      ownerName: OWNER.name,
      timeZone: TIME_ZONE,
    });
    await owner.call("POST", "/billing/purchase", { proof: `dev-${newId()}` });
    await fillBook(site, owner);
  }
  return [
    { email: OWNER.email, role: "owner" },
    ...ROUNDS.map(({ collector }) => ({ email: collector.email, role: "collector" as const })),
    { email: VIEWER.email, role: "viewer" },
  ];
}
