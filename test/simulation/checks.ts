import { deepStrictEqual, ok, strictEqual } from "node:assert";
import { seesArea } from "@/shared/permissions";
import { receiptNumberOf } from "@/shared/records";
import { assertAgreesWith } from "@/test/support/agreement";
import type { Phone, World } from "./world";

const paymentsIn = ({ entries, heldChanges }) => [
  ...entries.filter(({ kind }) => kind === "payment"),
  ...heldChanges
    .filter(({ status, change }) => status !== "accepted" && change.name === "payment.take")
    .map(({ id, change }) => ({ id, ...change.body })),
];

/**
 * A phone holds nothing of a client whom its user may not see. Only a registration that they typed and the server
 * refused may name one, since they are shown what became of it.
 */
async function checkPrivacy(phone: Phone, { members, clients, loans, entries, heldChanges }) {
  const userId = phone.state.me.user.id;
  const member = members.find((each) => each.userId === userId);
  const stored = [...(await phone.disk.decrypted())].filter(([key]) => key.includes(userId));
  for (const client of clients.filter(({ areaId }) => !member || !seesArea(member, areaId))) {
    const loanIds = loans.filter(({ clientId }) => clientId === client.id).map(({ id }) => id);
    const signatures = entries.flatMap(({ loanId, signatureKey }) => (loanIds.includes(loanId) && signatureKey) || []);
    const wasRefused = heldChanges.some(
      ({ memberId, change }) => memberId === member?.id && change.body.id === client.id,
    );
    const traces = [`"type":"client","id":"${client.id}"`, ...(wasRefused ? [] : [client.name])];
    const leak = stored.find(
      ([key, text]) =>
        traces.some((trace) => text.includes(trace)) || [...loanIds, ...signatures].some((id) => key.endsWith(id)),
    );
    ok(!leak, `${phone.label} holds client ${client.id} in ${leak?.[0]}`);
  }
}

export async function checkPhones(world: World) {
  const book = await world.exported();
  const records = Object.values<any>(book)
    .flat()
    .filter((record) => record.type && record.id);
  for (const phone of world.phones) {
    const works = book.members.some(({ email, active }) => email === phone.email && active);
    strictEqual(phone.state.phase, works ? "ready" : "noBusiness", `${phone.label} is left ${phone.state.phase}`);
    await checkPrivacy(phone, book);
    if (!works) continue;
    const { unsent, unsentPictures, complete } = phone.book;
    const { label, state } = phone;
    deepStrictEqual(
      { label, unsent, unsentPictures, complete, state: state.sync.state },
      { label, unsent: [], unsentPictures: 0, complete: true, state: "synced" },
    );
    world.story.push(`checking ${label}`);
    await assertAgreesWith(phone.store, records);
    await phone.restart();
    await assertAgreesWith(phone.store, records);
  }
}

export async function checkServer(world: World, excused: Set<string>) {
  const book = await world.exported();
  const payments = paymentsIn(book);
  for (const { change, phone } of world.shown) {
    const found = payments.filter(({ id }) => id === change.id);
    if (found.length === 0 && excused.has(change.id)) continue;
    strictEqual(found.length, 1, `Payment ${change.id} of ${phone.label} is on the server ${found.length} times`);
    const facts = (payment) => [payment.loanId, payment.amount, receiptNumberOf(payment)];
    deepStrictEqual(facts(found[0]), facts(change.body));

    const { signatureKey } = change.body;
    const arrived = book.media.some(({ key }) => key === signatureKey);
    ok(
      !signatureKey || arrived || [signatureKey, change.id].some((id) => world.lostInRestore.has(id)),
      `The signature of payment ${change.id} never arrived`,
    );
  }
  for (const id of world.refused) ok(!payments.some((each) => each.id === id), `Payment ${id} failed, and stands`);
  strictEqual(new Set(payments.map(receiptNumberOf)).size, payments.length, "Two payments share a receipt number");

  for (const id of new Set([...world.accepted, ...book.entries.map(({ id }) => id)])) {
    const entries = book.audit.filter(
      (entry) => entry.id === id || (entry.action === "payment.take" && entry.entityId === id),
    );
    strictEqual(entries.length, 1, `Change ${id} has ${entries.length} audit entries`);
  }
  const held = payments.filter(({ type }) => !type).length;
  const lost = world.shown.filter(({ change }) => !payments.some(({ id }) => id === change.id)).length;
  const pastTheCap = world.phones.filter(({ disk }) => disk.passedTheCap).length;
  return { payments: world.shown.length, held, excused: lost, pastTheCap, ...world.counts };
}
