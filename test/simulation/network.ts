import { setTimeout as sleep } from "node:timers/promises";
import { pushSchema, unpackPage } from "@/shared/protocol";
import type { Interceptor } from "@/test/support/device";
import type { Dice } from "./dice";

const HUNG_MS = 5 * 60_000;

const page = (config, status: number) => {
  return { status, statusText: "", data: "<html></html>", headers: { "content-type": "text/html" }, config };
};

/** One phone's poor signal. */
export class FaultyNetwork {
  faultPercent = 0;
  /** Requests that the phone has given up on, and that are still to reach the server. */
  private readonly stragglers: (() => Promise<unknown>)[] = [];

  constructor(private readonly dice: Dice) {}

  private readonly faults: Record<string, { weight: number; carry: Interceptor }> = {
    droppedRequest: { weight: 3, carry: () => Promise.reject(new Error("Dropped")) },
    lostReply: { weight: 5, carry: (_, deliver) => deliver().then(() => Promise.reject(new Error("Lost"))) },
    repeatedRequest: { weight: 3, carry: async (_, deliver) => (await Promise.all([deliver(), deliver()]))[1] },
    slowRequest: { weight: 2, carry: (_, deliver) => sleep(this.dice.between(1, 40)).then(deliver) },
    slowReply: { weight: 2, carry: async (_, deliver) => sleep(this.dice.between(1, 40), await deliver()) },
    proxyError: { weight: 1, carry: async (request) => page(request, this.dice.pick([401, 403, 429, 502])) },
    hotspotLogin: { weight: 1, carry: async (request) => page(request, 200) },
    lateRequest: {
      weight: 2,
      carry: (_, deliver) => {
        this.stragglers.push(deliver);
        return Promise.reject(new Error("Timed out"));
      },
    },
  };

  readonly carry: Interceptor = (request, deliver) => {
    // Time-outs come from the dice, not from how busy the machine is.
    request.timeout = HUNG_MS;
    if (!this.dice.chance(this.faultPercent)) return deliver();
    return this.faults[this.dice.weighted(this.faults)].carry(request, deliver);
  };

  async deliverStragglers() {
    for (const deliver of this.stragglers.splice(0).reverse()) await deliver().catch(() => {});
  }
}

/** Faults that no app could survive, to show that the checks notice. */
export const PLANTED_FAULTS: Record<string, Interceptor> = {
  /** The phone is told that its payments arrived, and they never do. */
  async swallowedPayments(request, deliver) {
    if (request.url !== "/sync/push") return deliver();
    const { changes } = pushSchema.parse(JSON.parse(request.data));
    const payments = changes.filter(({ name }) => name === "payment.take");
    request.data = JSON.stringify({ changes: changes.filter((change) => !payments.includes(change)), brief: true });
    const response = await deliver();
    if (response.status !== 200) return response;
    const reply = JSON.parse(response.data);
    reply.accepted += payments.length;
    return { ...response, data: JSON.stringify(reply) };
  },

  /** The phone's cursor moves past entries that it was never given. */
  async skippedEntries(request, deliver) {
    const response = await deliver();
    if (request.url !== "/sync/pull" || response.status !== 200) return response;
    const reply = JSON.parse(response.data);
    return {
      ...response,
      data: JSON.stringify({ ...reply, records: unpackPage(reply).records.filter(({ type }) => type !== "entry") }),
    };
  },
};
