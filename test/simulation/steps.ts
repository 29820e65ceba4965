import type { ChangeOf } from "@/shared/changes";
import { MAX_LINES_PER_CLOSE } from "@/shared/changes/cash";
import { addDays } from "@/shared/days";
import { standingOf } from "@/shared/digest";
import { can } from "@/shared/permissions";
import { paymentDraft, TINY_PICTURE } from "@/test/support/deviceDrafts";
import { WORK } from "./work";
import { isExpected, type Phone, type World } from "./world";

const HOUR_MS = 3_600_000;
const NEWCOMER = "carla";

async function pay(world: World, phone: Phone) {
  const { dice } = world;
  const { store, me } = phone.state;
  const loan = store && dice.pick([...store.book().loans.values()].filter(({ closed }) => !closed));
  if (!loan) return;
  const amount = dice.chance(8) ? standingOf(loan, store.today()).payoff : dice.pick([10_00, 55_00, 110_00]);
  const signatureKey = dice.chance(20) ? store.newId() : undefined;
  const draft = await paymentDraft(store, loan.id, amount, { signatureKey });
  try {
    const [change] = await store.save([draft], { [signatureKey]: TINY_PICTURE });
    world.shown.push({ change: change as ChangeOf<"payment.take">, phone, email: me.user.email });
    world.story.push(`  saved ${change.id} on loan ${loan.id}`);
  } catch (error) {
    // A phone that dies in the middle of a save tells its user nothing.
    if (phone.disk.poweredOn) world.refused.push(draft.id);
    throw error;
  }
}

async function work(world: World, phones = world.phones) {
  const name = world.dice.weighted(WORK);
  const phone = world.dice.pick(phones.filter(({ store }) => store && can(store.book().me, WORK[name].right)));
  if (phone) world.story.push(`  ${name} on ${phone.label}: ${await WORK[name].run(phone, world.dice)}`);
}

function inviteNewcomer(world: World) {
  const [office] = world.phones;
  const areaIds = office.book.areas.map(({ id }) => id);
  const member = { id: office.store.newId(), email: world.emailOf(NEWCOMER), name: NEWCOMER, areaIds };
  return office.save("member.invite", { ...member, role: "collector", lendingLimit: 5000_00 });
}

async function hire(world: World) {
  const [office] = world.phones;
  if (!office.store || world.hasHired) return;
  await inviteNewcomer(world);
  world.hasHired = true;
  world.addPhone(NEWCOMER);
  await office.sync();
}

/** The phone's pull waits on the server while others pay, move its clients or change its user's rights. */
async function listen(world: World, phone: Phone) {
  await phone.sync();
  phone.listens = true;
  const listening = phone.tick();
  const others = world.phones.filter((other) => other !== phone);
  try {
    const colleague = world.dice.pick(others);
    await work(world, [colleague]);
    await pay(world, colleague);
    await colleague.sync();
  } finally {
    phone.listens = false;
    phone.state.wake();
    await listening;
  }
}

/** Five days of 5,000 lines make a page of the queue, and the payment that follows is on it, larger than Android can read. */
async function closeHugeDays(world: World, phone: Phone) {
  const { store } = phone;
  if (!store || !world.dice.chance(25)) return;
  const line = { kind: "collected", amount: 1_00, tender: "cash" } as const;
  const lines = Array.from({ length: MAX_LINES_PER_CLOSE }, (_, index) => ({ id: `line-${1e10 + index}`, ...line }));
  const closeOf = (daysAgo: number) => ({
    name: "cash.close" as const,
    body: { memberId: store.book().me.id, day: addDays(store.today(), -daysAgo), counted: 0, lines },
  });
  await store.save([10, 11, 12, 13, 14].map(closeOf));
  await pay(world, phone);
}

/** Everything that can happen next in a world, to one of its phones. */
const STEPS: Record<string, { weight: number; run(world: World, phone: Phone): unknown }> = {
  pay: { weight: 26, run: pay },
  work: { weight: 22, run: (world) => work(world) },
  sync: { weight: 12, run: (_, phone) => phone.sync() },
  /** The lanes run side by side, as they do in the app, while the user takes a payment and a colleague syncs. */
  everythingAtOnce: {
    weight: 16,
    async run(world, phone) {
      const colleague = world.dice.pick(world.phones);
      const [paid] = await Promise.allSettled([pay(world, phone), phone.tick(), colleague.tick()]);
      if (paid.status === "rejected") throw paid.reason;
    },
  },
  listen: { weight: 5, run: listen },
  closeHugeDays: { weight: 1, run: closeHugeDays },
  signalChanges: { weight: 4, run: ({ dice }, phone) => phone.setOnline(!phone.online || dice.chance(40)) },
  lateRequestsArrive: { weight: 3, run: (_, phone) => phone.network.deliverStragglers() },
  restart: { weight: 2, run: (_, phone) => phone.restart() },
  batteryRunsLow: {
    weight: 5,
    run: ({ dice }, { disk }) => (disk.powerCut = { writesLeft: dice.between(0, 9), lastWriteLands: dice.chance(50) }),
  },
  diskFillsOrEmpties: { weight: 3, run: ({ dice }, { disk }) => (disk.full = !disk.full && dice.chance(50)) },
  clockIsSet: {
    weight: 2,
    run: ({ dice }, phone) => (phone.clockAheadMs = dice.pick([0, 0, 1, -1, 50, -50, 9000, -9000]) * HOUR_MS),
  },
  sessionsExpire: { weight: 1, run: ({ server }, { state }) => state.me && server.expireSessions(state.me.user.id) },
  ownerEndsASession: {
    weight: 1,
    run: async ({ dice, phones: [{ state }] }) => state.api.endDevice(dice.pick(await state.api.devices())?.id),
  },
  signOut: { weight: 1, run: (_, phone) => phone.state.signOut() },
  phoneChangesHands: {
    weight: 1,
    async run({ dice, phones }, phone) {
      await phone.state.signOut();
      if (phone !== phones[0]) phone.email = dice.pick(phones).email;
    },
  },
  hire: { weight: 1, run: hire },
};

const tolerating = async (work: () => unknown, story: string[]) => {
  try {
    await work();
  } catch (error) {
    if (!isExpected(error)) throw error;
    story.push(`  ${error.message}`);
  }
};

export async function takeAStep(world: World) {
  const { dice, phones, story } = world;
  const [name, phone] = [dice.weighted(STEPS), dice.pick(phones)];
  if (dice.chance(15)) phone.disk.full = false;
  if (!phone.online && dice.chance(15)) phone.setOnline(true);
  story.push(`${name} (${phone.label}, ${phone.email}, ${phone.state.phase})`);
  await tolerating(() => world.attend(phone), story);
  await tolerating(() => STEPS[name].run(world, phone), story);
}

/** Every phone takes a payment, so that each has one to send when the server dies. */
export async function payEverywhere(world: World) {
  for (const phone of world.phones) await tolerating(() => pay(world, phone), world.story);
}

/** Ends the faults, and gives every phone a chance to catch up. */
export async function catchUp(world: World) {
  for (const phone of world.phones) {
    Object.assign(phone.disk, { full: false, powerCut: undefined });
    Object.assign(phone, { online: true, clockAheadMs: 0 });
    phone.network.faultPercent = 0;
    await phone.network.deliverStragglers();
    await phone.sync();
    if (phone.disk.poweredOn && phone.state.sync.state === "synced") continue;
    await tolerating(() => world.attend(phone), world.story);
    await phone.sync();
  }
}

/** Among them is the one that drops the changes kept for a restore. */
export async function letTimersRun({ phones }: World) {
  for (const phone of phones) await phone.tick();
}

/** A restore can lose an invitation whose last copy was on a wiped phone. */
export async function inviteWhoeverWasLost(world: World) {
  const [office] = world.phones;
  if (world.hasHired && !office.book.members.some(({ name }) => name === NEWCOMER)) await inviteNewcomer(world);
}

/** A queue waits for its author, so everyone signs in once more on each phone that they have used. */
export async function returnToOldPhones(world: World) {
  for (const phone of world.phones.filter(({ users }) => users.size > 1)) {
    for (const email of phone.users) {
      await phone.state.signOut();
      phone.email = email;
      await world.attend(phone);
      await phone.sync();
      // The pull can queue payments that a restore lost, which a live phone would send by itself.
      if (phone.store?.book().unsent.length) await phone.sync();
    }
  }
}
