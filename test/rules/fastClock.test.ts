import { afterAll, expect, it } from "vitest";
import { compareEvents } from "@/shared/lending/run";
import { lendTo, newPayment, ofType } from "@/test/server/drafts";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

it("replays payments from a fast clock in the order that they were taken", async () => {
  const owner = await server.newBusiness();
  const { loanId } = await lendTo(owner);
  const payments = Array.from({ length: 12 }, (_, minute) => ({
    ...newPayment(owner, loanId),
    at: new Date(Date.now() + (60 + minute) * 60_000).toISOString(),
  }));
  await owner.save(payments);
  const entries = ofType((await owner.pull()).records, "entry").sort(compareEvents);
  expect(entries.map(({ id }) => id)).toEqual(payments.map(({ id }) => id));
  expect(entries.filter(({ paidAt }) => paidAt >= payments[0].at)).toEqual([]);
});
