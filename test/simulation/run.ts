import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { PLANTED_FAULTS } from "./network";
import { COHORT_SIZE, simulate, type SeedResult } from "./simulate";

const USAGE = `npm run simulate -- [--seeds N] [--from S] [--jobs N] [--story] [--plant ${Object.keys(PLANTED_FAULTS).join("|")}]`;

function showUsage(): never {
  console.error(USAGE);
  process.exit(2);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        seeds: { type: "string", default: "20" },
        from: { type: "string", default: "0" },
        jobs: { type: "string", default: String(Math.max(1, availableParallelism() - 1)) },
        story: { type: "boolean" },
        plant: { type: "string" },
      },
    }).values;
  } catch {
    showUsage();
  }
}
const values = readOptions();

function serveCohorts() {
  process.on("message", async (seeds: number[]) => {
    process.send(await simulate(seeds, Object.fromEntries(seeds.map((seed) => [seed, PLANTED_FAULTS[values.plant]]))));
  });
}

async function runCohorts(cohorts: number[][], results: SeedResult[]) {
  const worker = fork(process.argv[1], process.argv.slice(2));
  const died = once(worker, "exit");
  for (let seeds = cohorts.shift(); seeds; seeds = worker.connected ? cohorts.shift() : undefined) {
    const crashed = seeds.map((seed): SeedResult => ({ seed, failure: "Its process died.", story: [] }));
    worker.send(seeds);
    const [answers] = await Promise.race([once(worker, "message"), died.then(() => [crashed])]);
    for (const { seed, failure, story } of answers) {
      if (values.story) console.log(`Seed ${seed}:\n${story.join("\n")}\n`);
      if (failure) console.log(`Seed ${seed} failed. ${failure}\n`);
    }
    results.push(...answers);
    console.log(`${results.length} of ${values.seeds} seeds run`);
  }
  worker.kill();
}

async function main() {
  const [count, from, jobs] = [values.seeds, values.from, values.jobs].map(Number);
  const areCounts = [count - 1, from, jobs - 1].every((value) => Number.isInteger(value) && value >= 0);
  if (!areCounts || (values.plant && !Object.hasOwn(PLANTED_FAULTS, values.plant))) showUsage();
  const cohorts: number[][] = [];
  for (let seed = from; seed < from + count; seed++) {
    if (seed === from || seed % COHORT_SIZE === 0) cohorts.push([]);
    cohorts.at(-1).push(seed);
  }
  const results: SeedResult[] = [];
  await Promise.all(Array.from({ length: Math.min(jobs, cohorts.length) }, () => runCohorts(cohorts, results)));

  const failed = results.filter(({ failure }) => failure).map(({ seed }) => seed);
  if (failed.length > 0) {
    console.log(`Failed seeds: ${failed.sort((a, b) => a - b).join(", ")}`);
    const plant = values.plant ? ` --plant ${values.plant}` : "";
    console.log(`Replay one with: npm run simulate -- --seeds 1 --from ${failed[0]} --story${plant}`);
    process.exitCode = 1;
    return;
  }
  const total = (name: string) => results.reduce((sum, { tally }) => sum + tally[name], 0);
  console.log(
    `All ${count} seeds passed: ${total("payments")} payments, of which ${total("held")} were held for the Owner` +
      ` and ${total("excused")} went with both a restore and a wiped phone.` +
      ` The server died under ${total("cutPushes")} pushes and woke ${total("wokenPulls")} waiting pulls,` +
      ` and ${total("pastTheCap")} phones stored a value over 2 MB.`,
  );
}

// tsx gives its own child a channel too, so the channel alone does not tell a worker from the first process.
if (process.env.RONDA_SIMULATION_WORKER) serveCohorts();
else {
  process.env.RONDA_SIMULATION_WORKER = "1";
  void main();
}
