import { openDevice, type Backend } from "./device";

/** The collector works the North, where Inés has a loan. Bruno and his loan are in the South. All is synced. */
export async function openTeam(server: Backend, people: { owner: { email: string }; collector: { email: string } }) {
  const [owner, collector] = await Promise.all([
    openDevice(server, people.owner),
    openDevice(server, people.collector),
  ]);
  const north = await owner.save("area.save", { id: owner.store.newId(), name: "North" });
  const south = await owner.save("area.save", { id: owner.store.newId(), name: "South" });
  const collectorId = collector.book.me.id;
  await owner.save("member.edit", { id: collectorId, patch: { areaIds: [north], lendingLimit: 5000_00 } });
  const ines = await owner.addClient("Inés", { areaId: north });
  const bruno = await owner.addClient("Bruno", { areaId: south });
  const [loan, brunosLoan] = [await owner.addLoan(ines), await owner.addLoan(bruno)];
  await owner.sync();
  await collector.sync();

  /** The Owner's changes arrive first, and both phones end up with everything. */
  async function meet() {
    for (const phone of [owner, collector, owner]) await phone.sync();
  }
  return { owner, collector, collectorId, north, south, ines, bruno, loan, brunosLoan, meet };
}
