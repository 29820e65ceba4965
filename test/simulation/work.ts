import { closeDraft } from "@/lib/cash/cashDay";
import { paymentsOf, standingOf } from "@/shared/digest";
import { ROLES } from "@/shared/records";
import type { TestDevice } from "@/test/support/device";
import { loanDraft } from "@/test/support/deviceDrafts";
import type { Dice } from "./dice";
import { addClient } from "./world";

interface Work {
  weight: number;
  right: "collect" | "lend" | "manage";
  run(phone: TestDevice, dice: Dice): Promise<unknown> | undefined;
}

const anyClient = ({ book }: TestDevice, dice: Dice) => dice.pick([...book.clients.keys()]);
const anyArea = ({ book }: TestDevice, dice: Dice) => dice.pick(book.areas)?.id;

/** Does nothing on a phone that has no loan. */
const onALoan =
  (run: (phone: TestDevice, loanId: string, dice: Dice) => Promise<unknown>): Work["run"] =>
  (phone, dice) => {
    const loanId = dice.pick([...phone.book.loans.keys()]);
    return loanId ? run(phone, loanId, dice) : undefined;
  };

/** What people do with a book, payments aside. The rules refuse some of it, as they would a user. */
export const WORK: Record<string, Work> = {
  lendToNewClient: {
    weight: 4,
    right: "lend",
    run: async (phone, dice) => phone.addLoan(await addClient(phone, anyArea(phone, dice))),
  },
  lendAgain: {
    weight: 2,
    right: "lend",
    run: (phone, dice) =>
      phone.addLoan(anyClient(phone, dice), {
        method: dice.pick(["declining", "compound", "interest_only"] as const),
        frequency: dice.pick(["daily", "weekly", "monthly"] as const),
      }),
  },
  renew: {
    weight: 2,
    right: "lend",
    run: onALoan((phone, loanId) => {
      const summary = phone.book.loans.get(loanId);
      const { clientId, ...loan } = loanDraft(phone.store, summary.clientId, { principal: 3000_00 }).body;
      return phone.save("loan.renew", { ...loan, loanId, balance: standingOf(summary, phone.store.today()).payoff });
    }),
  },
  editLoan: {
    weight: 1,
    right: "lend",
    run: onALoan((phone, id, dice) => {
      const { terms, dueDates } = loanDraft(phone.store, "", { count: dice.between(1, 40) }).body;
      return phone.save("loan.edit", { id, terms, dueDates });
    }),
  },
  editClient: {
    weight: 2,
    right: "lend",
    run: (phone, dice) =>
      phone.save("client.edit", {
        id: anyClient(phone, dice),
        patch: { [dice.pick(["phone", "notes"])]: String(dice.between(1, 999_999)) },
      }),
  },
  visit: {
    weight: 1,
    right: "collect",
    run: onALoan((phone, loanId) =>
      phone.save("visit.record", { loanId, day: phone.store.today(), outcome: "notHome" }),
    ),
  },
  spend: {
    weight: 2,
    right: "collect",
    run: (phone) =>
      phone.save("cash.record", {
        memberId: phone.book.me.id,
        day: phone.store.today(),
        kind: "expense",
        amount: 15_00,
      }),
  },
  closeDay: {
    weight: 1,
    right: "collect",
    async run({ store, book: { me } }) {
      const day = store.today();
      const lines = (await store.cashLines({ from: day, to: day })).filter(({ memberId }) => memberId === me.id);
      await store.save([closeDraft({ memberId: me.id, day, lines } as never, 0)]);
    },
  },
  voidPayment: {
    weight: 2,
    right: "manage",
    run: onALoan(async (phone, loanId, dice) => {
      const entryId = dice.pick(paymentsOf(await phone.store.loanFile(loanId)))?.id;
      // The session can end while the loan is being read.
      return phone.store && phone.save("entry.void", { loanId, entryId, reason: "Mistake" });
    }),
  },
  cancelLoan: {
    weight: 1,
    right: "manage",
    run: onALoan((phone, loanId) => phone.save("loan.cancel", { loanId, paidOn: phone.store.today(), reason: "Gone" })),
  },
  deleteLoanAndClient: {
    weight: 2,
    right: "manage",
    run: onALoan(async (phone, id) => {
      const { clientId } = phone.book.loans.get(id);
      await phone.save("loan.delete", { id });
      await phone.save("client.delete", { id: clientId });
    }),
  },
  moveClient: {
    weight: 5,
    right: "manage",
    run: (phone, dice) =>
      phone.save("clients.assign", {
        ids: [anyClient(phone, dice)],
        areaId: anyArea(phone, dice),
        collectorId: dice.pick([null, ...phone.book.members.map(({ id }) => id)]),
      }),
  },
  changeMember: {
    weight: 4,
    right: "manage",
    run(phone, dice) {
      const member = dice.pick(phone.book.members.filter(({ email }) => !email?.startsWith("owner")));
      const areaIds = dice.some(phone.book.areas).map(({ id }) => id);
      const patches = [
        { areaIds },
        { areaIds, role: "collector" as const },
        { role: dice.pick(ROLES) },
        { active: false },
      ];
      return phone.save("member.edit", { id: member.id, patch: member.active ? dice.pick(patches) : { active: true } });
    },
  },
  decide: {
    weight: 3,
    right: "manage",
    run: (phone, dice) => phone.save("held.decide", { id: dice.pick(phone.book.held)?.id, accept: dice.chance(70) }),
  },
  retry: {
    weight: 1,
    right: "collect",
    run: ({ store, book }, dice) =>
      store[dice.pick(["retryRejected", "forgetRejected"])](dice.some(book.rejected).map(({ change }) => change.id)),
  },
};
