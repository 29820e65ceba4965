import type { Cents } from "@/shared/primitives";
import type { PreviewRow } from "./preview";

export interface PreviewTotals {
  clients: number;
  loans: number;
  principal: Cents;
  total: Cents;
  paid: Cents;
  evenedBy: Cents;
  overdue: Cents;
  overdueLoans: number;
  newClients: number;
  newLoans: number;
  newRows: number;
}

export function totalsOf(rows: readonly PreviewRow[]): PreviewTotals {
  const clients = [...new Set(rows.map((row) => row.client))];
  const loans = rows.flatMap((row) => row.loan ?? []);
  const sum = (amountOf: (loan: (typeof loans)[number]) => number): number =>
    loans.reduce((total, loan) => total + amountOf(loan), 0);
  return {
    clients: clients.length,
    loans: loans.length,
    principal: sum((loan) => loan.terms.principal),
    total: sum((loan) => loan.total),
    paid: sum((loan) => loan.paid),
    evenedBy: sum((loan) => loan.evenedBy),
    overdue: sum((loan) => loan.overdue),
    overdueLoans: sum((loan) => Math.sign(loan.overdue)),
    newClients: clients.filter((client) => client.isNew).length,
    newLoans: rows.filter((row) => row.loan && row.isNew).length,
    newRows: rows.filter((row) => row.isNew).length,
  };
}
