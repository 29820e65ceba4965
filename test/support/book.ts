import { change, newId, type Actor } from "@/dev/apiClient";
import { payInto, type PaymentFacts } from "@/dev/loanChanges";
import type { BodyOf, ChangeName } from "@/shared/changes";
import { addDays, dayOf } from "@/shared/days";
import { dueDatesOf, NO_HOLIDAYS, type LoanTerms } from "@/shared/lending";
import { ROUTE_ORDER_STEP, type RecordOf, type RecordType } from "@/shared/records";
import { dailyTerms } from "./terms";

let receiptNo = 0;
let routeOrder = 0;

/** Writes and reads a business's book through the API, as one of its members. */
export async function setUpBook(actor: Actor) {
  async function records<Type extends RecordType>(type: Type) {
    return (await actor.pull()).records.filter((record) => record.type === type) as RecordOf<Type>[];
  }
  async function save<Name extends ChangeName>(name: Name, body: BodyOf<Name>) {
    const made = change(name, body);
    await actor.save([made]);
    return "id" in body ? body.id : made.id;
  }
  async function file(loanId: string) {
    const loan = (await records("loan")).find(({ id }) => id === loanId);
    return { loan, entries: (await records("entry")).filter((entry) => entry.loanId === loanId) };
  }

  const [business] = await records("business");
  const today = dayOf(new Date().toISOString(), business.timeZone);
  const day = (fromToday: number) => addDays(today, fromToday);

  return {
    today,
    day,
    records,
    save,
    file,
    area: (name: string) => save("area.save", { id: newId(), name }),
    client: (name: string, details: Partial<BodyOf<"client.create">> = {}) =>
      save("client.create", { id: newId(), name, routeOrder: (routeOrder += ROUTE_ORDER_STEP), ...details }),

    /** By default 1,000.00 from yesterday, in ten daily instalments of 110.00. */
    loan(clientId: string, given: Partial<LoanTerms> = {}, body: Partial<BodyOf<"loan.create">> = {}) {
      const terms = dailyTerms(day(-1), given);
      const handedOver = { memberId: actor.memberId, day: terms.startDate, tender: "cash" as const };
      return save("loan.create", {
        id: newId(),
        clientId,
        terms,
        dueDates: dueDatesOf(terms, NO_HOLIDAYS),
        handedOver,
        ...body,
      });
    },

    async pay(loanId: string, amount: number, facts: Partial<PaymentFacts> = {}) {
      const usual = {
        amount,
        paidOn: today,
        collectorId: actor.memberId,
        receiptPrefix: "TEST",
        receiptNo: ++receiptNo,
      };
      const payment = payInto(await file(loanId), { ...usual, ...facts }, new Date().toISOString());
      await actor.save([payment]);
      return payment.id;
    },
  };
}
