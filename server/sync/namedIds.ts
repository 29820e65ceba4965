import type { NamedIds } from "@/server/storage/bookQueries";
import { isId } from "@/shared/primitives";
import type { RawChange } from "@/shared/protocol";

/** A guess at what the rules will ask for. */
export function namedBy(changes: RawChange[]): NamedIds {
  const [paidLoanIds, loanIds, clientIds] = [new Set(), new Set(), new Set()];
  for (const { name, body } of changes) {
    const { id, loanId, clientId, ids, order } = Object(body);
    (name === "payment.take" ? paidLoanIds : loanIds).add(loanId);
    clientIds.add(clientId);
    (typeof name === "string" && name.startsWith("loan.") ? loanIds : clientIds).add(id);
    if (Array.isArray(ids)) for (const each of ids) clientIds.add(each);
    if (Array.isArray(order)) for (const stop of order) clientIds.add(stop?.id);
  }
  return {
    changeIds: changes.map((change) => change.id),
    paidLoanIds: [...paidLoanIds].filter(isId),
    loanIds: [...loanIds].filter(isId),
    clientIds: [...clientIds].filter(isId),
  };
}
