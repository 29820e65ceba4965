import type { LoanSummary } from "@/shared/digest/types";
import { FREE_CLIENT_LIMIT, FREE_LOAN_LIMIT } from "@/shared/plan";
import type { Id } from "@/shared/primitives";
import type { PreviewRow } from "./preview";

export interface Room {
  clients: number;
  loans: number;
}

export function roomInFreePlan(clientCount: number, loans: Iterable<Pick<LoanSummary, "closed">>): Room {
  return {
    clients: Math.max(0, FREE_CLIENT_LIMIT - clientCount),
    loans: Math.max(0, FREE_LOAN_LIMIT - [...loans].filter((loan) => !loan.closed).length),
  };
}

/** The rows from the top that there is room for. A loan that is already repaid takes none. */
export function rowsThatFit(rows: readonly PreviewRow[], room: Room): readonly PreviewRow[] {
  const clients = new Set<Id>();
  let loans = 0;
  const overflow = rows.findIndex(({ client, loan, isNew }) => {
    if (client.isNew) clients.add(client.id);
    if (isNew && loan && loan.paid < loan.total) loans++;
    return clients.size > room.clients || loans > room.loans;
  });
  return overflow < 0 ? rows : rows.slice(0, overflow);
}
