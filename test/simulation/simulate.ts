import { setTimeout as sleep } from "node:timers/promises";
import type { Interceptor } from "@/test/support/device";
import { startTestServer } from "@/test/support/server";
import { checkPhones, checkServer } from "./checks";
import { Dice } from "./dice";
import { excusedPayments, noteOwnersCopies } from "./excuses";
import { catchUp, inviteWhoeverWasLost, letTimersRun, payEverywhere, returnToOldPhones, takeAStep } from "./steps";
import { World } from "./world";

/** Seeds 0 to 9 share a server and what befalls it, and so on, because a backup and a restore take seconds. */
export const COHORT_SIZE = 10;
const ROUNDS = 12;
const STEPS_PER_ROUND = 9;
const MINUTE_MS = 60_000;
const PAST_THE_RESEND_WINDOW_MS = 31 * 24 * 60 * MINUTE_MS;

export interface SeedResult {
  seed: number;
  failure?: string;
  story: string[];
  tally?: {
    payments: number;
    held: number;
    excused: number;
    cutPushes: number;
    wokenPulls: number;
    pastTheCap: number;
  };
}

/** Runs some seeds of one cohort, each as a business of its own, on one real server. */
export async function simulate(seeds: number[], planted: Record<number, Interceptor> = {}): Promise<SeedResult[]> {
  const dice = new Dice(`cohort ${Math.floor(seeds[0] / COHORT_SIZE)}`);
  let now = Date.UTC(2030, 0, dice.between(1, 365), 12);
  const server = await startTestServer({ clock: () => new Date(now) });
  const worlds = seeds.map((seed) => new World(seed, server, () => now, planted[seed]));
  const tallies = new Map<World, SeedResult["tally"]>();
  const inEach = (work: (world: World) => Promise<unknown>) =>
    Promise.all(worlds.map((world) => world.attempt(() => work(world))));
  const announce = (event: string) => worlds.forEach(({ story }) => story.push(`-- ${event}`));

  try {
    await inEach((world) => world.setUp());
    const backupRound = dice.between(0, 5);
    const restoreRounds = [dice.between(backupRound + 2, ROUNDS - 1), dice.between(backupRound + 2, 3 * ROUNDS)];
    let backup: string;
    for (let round = 0; round < ROUNDS; round++) {
      now += dice.between(5, 900) * MINUTE_MS;
      if (round === backupRound) {
        announce("backup");
        backup = await server.backup();
      } else if (restoreRounds.includes(round)) {
        announce("restore");
        await inEach((world) => world.beforeRestore());
        await inEach(noteOwnersCopies);
        await server.restore(backup);
        await inEach((world) => world.afterRestore());
      } else if (dice.chance(15)) {
        announce("the server dies while every phone syncs");
        await inEach(payEverywhere);
        const syncing = inEach(({ phones }) => Promise.all(phones.map((phone) => phone.sync())));
        await sleep(dice.between(0, 12) * worlds.length);
        await Promise.all([server.crash(), syncing]);
      } else if (dice.chance(5)) {
        announce("server restart");
        await server.restart();
      }

      const maintenance = dice.chance(12);
      announce(maintenance ? "a round in maintenance" : "a round");
      if (maintenance) await server.admin("maintenance", "on");
      await inEach(async (world) => {
        for (let step = 0; step < STEPS_PER_ROUND; step++) await takeAStep(world);
      });
      if (maintenance) await server.admin("maintenance", "off");
    }

    for (const step of [catchUp, catchUp, inviteWhoeverWasLost, catchUp]) await inEach(step);
    // Until the window ends, a change waits for a loan whose last copy was on a wiped phone.
    now += PAST_THE_RESEND_WINDOW_MS;
    for (const step of [catchUp, catchUp, letTimersRun]) await inEach(step);
    await inEach(checkPhones);
    await inEach(async (world) => {
      const excused = await excusedPayments(world);
      await returnToOldPhones(world);
      tallies.set(world, await checkServer(world, excused));
    });
  } finally {
    await Promise.all(worlds.flatMap(({ phones }) => phones.map((phone) => phone.stop())));
    await server.stop();
  }
  return worlds.map((world) => ({
    seed: world.seed,
    failure: world.failure,
    story: world.story,
    tally: tallies.get(world),
  }));
}
