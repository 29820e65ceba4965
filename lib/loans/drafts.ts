import { clientFormSchema } from "@/lib/clients/form";
import { nextRouteOrder } from "@/lib/route";
import type { BookStore } from "@/lib/store/types";
import type { Draft } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { newClientOf, type LoanFormValues } from "./formValues";
import { openingOf, type Purpose } from "./purpose";
import type { ProposedLoan } from "./readForm";

/** The changes that save the form as the loan `id`. */
export function loanDrafts(
  id: Id,
  values: LoanFormValues,
  { terms, schedule, alreadyPaid: amount }: ProposedLoan,
  purpose: Purpose,
  store: BookStore,
): Draft[] {
  const { me, clients } = store.book();
  const today = store.today();
  const scheduled = { id, terms, dueDates: schedule.map((instalment) => instalment.dueDate) };
  const opening = amount > 0 && { alreadyPaid: { amount, day: openingOf(purpose)?.paidOn ?? today } };
  // A renewal settles today's payoff, and only the Owner dates cash on an earlier day.
  const backDated = purpose.kind === "create" && me.role === "owner" && terms.startDate < today;
  const handedOver = { memberId: values.memberId, tender: values.tender, day: backDated ? terms.startDate : today };

  if (purpose.kind === "edit") return [{ name: "loan.edit", body: { ...scheduled, ...opening } }];
  if (purpose.kind === "renew") {
    const { file, balance } = purpose;
    return [{ name: "loan.renew", body: { ...scheduled, loanId: file.loan.id, balance, handedOver } }];
  }

  const clientId = values.isNewClient ? store.newId() : values.clientId;
  const loan: Draft = {
    name: "loan.create",
    body: { ...scheduled, clientId, ...(values.underWay ? opening : { handedOver }) },
  };
  if (!values.isNewClient) return [loan];
  const details = clientFormSchema.parse(newClientOf(values));
  return [
    { name: "client.create", body: { ...details, id: clientId, routeOrder: nextRouteOrder(clients.values()) } },
    loan,
  ];
}
