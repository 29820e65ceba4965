import { expect, test } from "vitest";
import { heldRounds } from "@/lib/decisions";
import type { HeldChange } from "@/shared/records";

const held = (id: string, memberId: string, name: string, body: object) =>
  ({ id, memberId, change: { id, name, body } }) as HeldChange;

test("a round to accept at once holds one member's payments, but no loan and no marked mistake", () => {
  const waiting = [
    held("first", "ana", "payment.take", { amount: 10_00 }),
    held("wrong", "ana", "payment.take", { amount: 500_00 }),
    held("mark", "ana", "payment.requestVoid", { entryId: "wrong" }),
    held("right", "ana", "payment.take", { amount: 50_00 }),
    held("lent", "ana", "loan.create", {}),
    held("lone", "beto", "payment.take", { amount: 20_00 }),
  ];
  expect(heldRounds(waiting)).toEqual([{ memberId: "ana", ids: ["first", "right"], total: 60_00 }]);
});
