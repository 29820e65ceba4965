import type { NamedIds } from "@/server/storage/bookQueries";
import { isId, type Id } from "@/shared/primitives";
import type { RawChange } from "@/shared/protocol";

/** A guess at what the rules will ask for. */
export function namedBy(changes: RawChange[]): NamedIds {
  const [paymentIds, changeIds]: Id[][] = [[], []];
  const [paidLoanIds, loanIds, clientIds] = [new Set(), new Set(), new Set()];
  for (const { id: changeId, name, body } of changes) {
    const { id, loanId, clientId, ids, order } = Object(body);
    if (name === "payment.take") {
      paymentIds.push(changeId);
      paidLoanIds.add(loanId);
      continue;
    }
    changeIds.push(changeId);
    loanIds.add(loanId);
    clientIds.add(clientId);
    (typeof name === "string" && name.startsWith("loan.") ? loanIds : clientIds).add(id);
    if (Array.isArray(ids)) for (const each of ids) clientIds.add(each);
    if (Array.isArray(order)) for (const stop of order) clientIds.add(stop?.id);
  }
  return {
    paymentIds,
    changeIds,
    paidLoanIds: [...paidLoanIds].filter(isId),
    loanIds: [...loanIds].filter(isId),
    clientIds: [...clientIds].filter(isId),
  };
}
