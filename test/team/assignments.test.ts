import { expect, test } from "vitest";
import { stopsOf, unroutedStops } from "@/lib/route";
import { planAssignment, staffingDrafts, type Assignment } from "@/lib/team/assignments";
import { memberEdit } from "@/lib/team/memberForm";
import { addDays } from "@/shared/days";
import type { Member } from "@/shared/records";
import { openDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";

/** Inés lives in North and is assigned to Luis, who works there. Rosa works South. */
async function newTeam() {
  const server = new MemoryServer();
  const desk = await openDevice(server, server.owner);
  const [north, south, luis, rosa] = Array.from({ length: 4 }, () => desk.store.newId());
  const collector = (id: string, name: string, areaId: string) =>
    ({
      type: "member",
      id,
      userId: id,
      name,
      email: `${name}@example.com`,
      role: "collector",
      areaIds: [areaId],
      active: true,
    }) as Member;
  server.sync.put([
    { type: "area", id: north, name: "North" },
    { type: "area", id: south, name: "South" },
    collector(luis, "luis", north),
    collector(rosa, "rosa", south),
  ]);
  await desk.sync();
  await desk.addLoan(await desk.addClient("Inés", { areaId: north, collectorId: luis }));

  const dueDay = addDays(desk.store.today(), 400);
  const member = (id: string) => desk.book.members.find((each) => each.id === id);
  const plan = (assignment: Assignment) =>
    planAssignment([...desk.book.clients.values()], assignment, desk.book.members);
  const stops = () => ({
    luis: stopsOf(desk.book, dueDay, luis).length,
    rosa: stopsOf(desk.book, dueDay, rosa).length,
    nobody: unroutedStops(desk.book, dueDay).length,
  });
  return { desk, north, south, luis, rosa, member, plan, stops };
}

test("a client who moves to another area joins its route, and their old collector is not shown that area", async () => {
  const { desk, north, south, luis, member, plan, stops } = await newTeam();
  expect(plan({ areaId: south })).toMatchObject({ released: 1, grants: [] });
  await desk.store.save(plan({ areaId: south }).drafts);
  expect(member(luis).areaIds).toEqual([north]);
  expect(stops()).toEqual({ luis: 0, rosa: 1, nobody: 0 });
});

test("a collector who is chosen by name follows the client into the new area", async () => {
  const { desk, north, south, luis, member, plan, stops } = await newTeam();
  expect(plan({}).obstacle).toBe("choose");
  expect(plan({ areaId: null, collectorId: luis }).obstacle).toBe("needsArea");
  await desk.store.save(plan({ areaId: south, collectorId: luis }).drafts);
  expect(member(luis).areaIds).toEqual([north, south]);
  expect(stops()).toEqual({ luis: 1, rosa: 0, nobody: 0 });
});

test("an area's new collector gets the clients of the one they replace", async () => {
  const { desk, north, rosa, stops } = await newTeam();
  await desk.store.save(staffingDrafts(north, [rosa], desk.book));
  expect(stops()).toEqual({ luis: 0, rosa: 1, nobody: 0 });
});

test("a collector who loses a shared area leaves their clients to the other", async () => {
  const { desk, north, luis, rosa, member, stops } = await newTeam();
  await desk.store.save(staffingDrafts(north, [luis, rosa], desk.book));
  expect(stops()).toEqual({ luis: 1, rosa: 0, nobody: 0 });
  const { name, email, role } = member(luis);
  await desk.store.save(memberEdit(member(luis), { name, email, role, areaIds: [] }, [...desk.book.clients.values()]));
  expect(stops()).toEqual({ luis: 0, rosa: 1, nobody: 0 });
});
