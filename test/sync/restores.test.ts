import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createBusiness } from "@/dev/apiClient";
import { openDevice, type TestDevice } from "@/test/support/device";
import { paymentDraft, TINY_PICTURE } from "@/test/support/deviceDrafts";
import { change, newEmail, newId, startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

/** The collector has one signed payment that was sent, and one that was not. */
async function newTeam() {
  const office = await openDevice(server, await server.newBusiness());
  const areaIds = [await office.save("area.save", { id: newId(), name: "North" })];
  const loan = await office.addLoan(await office.addClient("Inés", { areaId: areaIds[0] }));
  const invitation = { id: newId(), email: newEmail(), name: "Ana", role: "collector" as const, areaIds };
  await office.save("member.invite", invitation);
  await office.sync();

  const { businessId } = office.state;
  const phone = await openDevice(server, invitation);
  await phone.state.acceptInvitation(businessId);
  await phone.sync();
  const signatureKey = newId();
  const signed = await paymentDraft(phone.store, loan, 1_00, { signatureKey });
  await phone.store.save([signed], { [signatureKey]: TINY_PICTURE });
  await phone.sync();
  const payments = [signed.id, await phone.pay(loan, 2_00)].sort();
  const entries = async () => (await office.store.loanFile(loan)).entries;
  return { office, phone, businessId, invitation, signatureKey, payments, entries };
}

async function signInAgain(phone: TestDevice) {
  await vi.waitFor(() => phone.sync().then(() => expect(phone.state.phase).toBe("signedOut")), 20_000);
  await phone.signIn();
  await phone.sync();
}

async function syncInTurn(...phones: TestDevice[]) {
  for (const phone of phones) await phone.sync();
}

const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id).sort();

// Each test takes a business that is newer than the backup, so the restore loses all of it.
let teams: Awaited<ReturnType<typeof newTeam>>[];
beforeAll(async () => {
  const backup = await server.backup();
  teams = await Promise.all(Array.from({ length: 5 }, newTeam));
  await server.restore(backup);
}, 120_000);

test("a lost business comes back from its founder's phone, and a collector rejoins with nothing asked of her", async () => {
  const { office, phone, signatureKey, payments, entries } = teams.pop();
  await signInAgain(phone);
  expect([phone.state.phase, await phone.disk.holds("Inés")]).toEqual(["noBusiness", false]);

  office.intercept = ({ url }, deliver) => (url === "/businesses" ? Promise.reject(new Error("Dropped")) : deliver());
  await signInAgain(office);
  office.intercept = undefined;
  await syncInTurn(office, office, phone, phone, office);

  expect([office.book.business.name, phone.book.clients.size]).toEqual(["Test Lending", 1]);
  expect(idsOf(await entries())).toEqual(payments);
  expect(await office.state.api.picture(signatureKey)).toEqual(TINY_PICTURE);
});

test("a collector whose acceptance was lost, and who was deactivated since, still hands in her payments", async () => {
  const { office, phone, businessId, invitation, payments } = teams.pop();
  await office.save("member.edit", { id: invitation.id, patch: { active: false } });
  await signInAgain(office);
  await office.sync();
  const stranger = await server.signIn();
  const claim = await stranger.call("POST", `/invitations/${businessId}/rejoin`, { memberId: invitation.id });
  expect(claim.status).toBe(404);

  await signInAgain(phone);
  await office.sync();
  expect(idsOf(office.book.held)).toEqual(payments);
  expect([phone.state.phase, [...phone.disk.keys.keys()]]).toEqual(["noBusiness", ["ronda"]]);
});

test("a collector who is invited anew is asked, and her payments then count as the new member's", async () => {
  const { office, phone, businessId, invitation, payments, entries } = teams.pop();
  await signInAgain(phone);
  await signInAgain(office);
  await office.sync();
  await office.save("member.edit", { id: invitation.id, patch: { active: false } });
  const collectorId = await office.save("member.invite", { ...invitation, id: newId() });
  await syncInTurn(office, phone);
  expect(phone.state).toMatchObject({ phase: "noBusiness", me: { invitations: [{ memberId: collectorId }] } });

  await phone.state.acceptInvitation(businessId);
  await syncInTurn(phone, office);
  expect(idsOf((await entries()).filter((entry) => entry["collectorId"] === collectorId))).toEqual(payments);
});

test("a business that was deleted is not brought back by a phone that had not heard", async () => {
  const { office } = teams.pop();
  await signInAgain(office);
  await office.sync();
  await server.expireSessions(office.state.me.user.id);
  await (await openDevice(server, { email: office.email })).state.deleteBusiness();

  await signInAgain(office);
  expect([office.state.phase, await office.disk.holds("Inés")]).toEqual(["noBusiness", false]);
});

test("someone who takes a lost business's id is sent nothing by its founder's phone", async () => {
  const { office, businessId, invitation } = teams.pop();
  const impostor = await createBusiness(await server.signIn(invitation.email), { id: businessId });
  const founder = { id: office.book.me.id, email: office.email, areaIds: [] };
  await impostor.save([change("member.invite", { ...invitation, ...founder })]);

  await signInAgain(office);
  await office.sync();
  expect(JSON.stringify((await impostor.pull()).records)).not.toContain("Inés");
  expect(await office.disk.holds("Inés")).toBe(true);
});
