import fc from "fast-check";
import { cashDayOf, closeDraft, readCashOfDay } from "@/lib/cash/cashDay";
import { addDays } from "@/shared/days";
import { isOpen, replayFile } from "@/shared/digest";
import { ALLOCATIONS, METHODS, type LoanTerms } from "@/shared/lending";
import { CASH_ENTRY_KINDS, cashCloseId } from "@/shared/records";
import { RefusalError } from "@/shared/rules";
import type { TestDevice } from "@/test/support/device";
import { loanDraft } from "@/test/support/deviceDrafts";

export interface Team {
  areaIds: string[];
  /** The Owner and the collectors. */
  memberIds: string[];
}

/** Runs a business on the Owner's phone from a seed. Each call of the result does one thing that a lender does. */
export function randomLender(phone: TestDevice, { areaIds, memberIds }: Team, seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_000 });
  const below = (limit: number) => draws.pop() % limit;
  const oneOf = <Item>(items: readonly Item[]) => items[below(items.length)];
  const { store } = phone;
  const loanIds: string[] = [];
  const cashEntryIds: string[] = [];

  const lately = () => addDays(store.today(), -oneOf([0, 0, 0, 1, 3]));
  const hands = () => ({ memberId: oneOf(memberIds), tender: oneOf(["cash", "cash", "transfer"] as const) });
  const placing = () => ({ areaId: oneOf([...areaIds, undefined]), collectorId: oneOf([...memberIds, undefined]) });
  const terms = (least = 100_00): Partial<LoanTerms> => ({
    principal: least + below(5_000_00),
    ratePct: String(below(30)),
    ratePeriod: "month",
    method: oneOf(METHODS),
    frequency: oneOf(["daily", "daily", "weekly", "monthly"] as const),
    count: 1 + below(40),
    startDate: addDays(store.today(), -3 - oneOf([0, 0, below(120)])),
    lateCharges: oneOf([undefined, { graceDays: below(3), fee: { amount: 1 + below(5_00) } }]),
  });

  async function lend() {
    const clientId = await phone.addClient(`Client ${loanIds.length}`, placing());
    const { body } = loanDraft(store, clientId, terms());
    const broughtIn = { handedOver: undefined, alreadyPaid: { amount: 1 + below(99_00), day: body.terms.startDate } };
    const handedOver = { handedOver: { ...hands(), day: body.terms.startDate } };
    loanIds.push(await phone.save("loan.create", { ...body, ...oneOf([broughtIn, handedOver, handedOver]) }));
  }

  async function actOnLoan() {
    const loanId = oneOf(loanIds);
    const file = await store.loanFile(loanId);
    const paidOn = store.today();
    const { amountDue, payoff, credit } = replayFile(file, paidOn);
    const part = 1 + below(Math.ceil(payoff / 4) + 1);
    const { memberId, tender } = hands();
    const onLoan = { loanId, paidOn, reason: "Test" };
    const pay = (amount: number, day = paidOn) =>
      phone.pay(loanId, amount, {
        paidOn: day,
        collectorId: memberId,
        tender,
        allocation: oneOf(["both", ...ALLOCATIONS] as const),
      });
    const voidEntry = () =>
      file.entries.length > 0 && phone.save("entry.void", { ...onLoan, entryId: oneOf(file.entries).id });

    if (credit > 0) return phone.save("loan.refund", { ...onLoan, amount: credit, memberId, tender });
    if (!isOpen(file)) return below(3) ? phone.save("client.delete", { id: file.loan.clientId }) : voidEntry();
    if (below(2)) return below(2) ? pay(amountDue || part) : pay(part, lately());
    return oneOf([
      voidEntry,
      voidEntry,
      () => pay(payoff + below(2) * 7_00),
      () =>
        phone.save("loan.forgive", {
          ...onLoan,
          kind: oneOf(["writeOff", "discount"] as const),
          amount: Math.min(part, payoff),
        }),
      () => phone.save("loan.cancel", onLoan),
      () => phone.save("loan.delete", { id: loanId }),
      () => phone.save("clients.assign", { ids: [file.loan.clientId], ...placing() }),
      async () => {
        const { body } = loanDraft(store, file.loan.clientId, { ...terms(payoff), startDate: addDays(paidOn, -3) });
        loanIds.push(
          await phone.save("loan.renew", {
            ...body,
            loanId,
            balance: payoff,
            handedOver: { memberId, tender, day: paidOn },
          }),
        );
      },
    ])();
  }

  async function actOnCash() {
    const [memberId, day] = [oneOf(memberIds), lately()];
    const choice = below(5);
    if (choice < 2 || cashEntryIds.length === 0) {
      cashEntryIds.push(
        await phone.save("cash.record", { memberId, day, kind: oneOf(CASH_ENTRY_KINDS), amount: 1 + below(500_00) }),
      );
    } else if (choice === 2) await phone.save("cash.void", { id: oneOf(cashEntryIds), reason: "Test" });
    else {
      await store.save([closeDraft(cashDayOf(await readCashOfDay(store, day), memberId, day), below(900_00))]);
      if (choice === 3) await phone.save("cash.confirm", { id: cashCloseId(memberId, day), received: below(900_00) });
    }
  }

  return async () => {
    const act = loanIds.length < 3 ? lend : oneOf([lend, actOnCash, actOnCash, ...Array(6).fill(actOnLoan)]);
    // Such as deleting a loan that has payments, or closing a day twice.
    await act().catch((error) =>
      error instanceof RefusalError && error.reason !== "malformed" ? undefined : Promise.reject(error),
    );
  };
}
