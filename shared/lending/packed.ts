import type { Cents } from "@/shared/primitives";
import { amountDueOf, firstOpen, newAccount, newRow, unpaidOf, type Account, type Row } from "./account";
import { advance } from "./advance";
import type { LateCharges } from "./terms";

/** An open loan's account as small plain JSON, from which days can pass but on which nothing can be paid. */
export interface PackedAccount {
  /** The account's day, the first open row's number and start, and the account's sums. */
  at: [day: number, seq: number, earnsFrom: number, principal: Cents, interest: Cents, charges: Cents, repaid: Cents];
  /** Runs of periods of one length: how many, then their days. */
  periods: number[];
  /** Runs of like rows: how many, then their unpaid principal and their interest. */
  rows: number[];
  /** By their place among the open rows, the few for which these are not all 0. */
  odd?: Record<number, [paidInterest: Cents, carried: Cents, daysMoved: number]>;
  fixedTotal?: true;
  late?: { rule: LateCharges; fraction: number };
  runningOn?: Account["runningOn"];
}

export function packAccount(account: Account): PackedAccount {
  // The last row stays even when only late charges are owed.
  const open = account.rows.slice(Math.min(firstOpen(account), account.rows.length - 1));
  const periods: number[] = [];
  const rows: number[] = [];
  const { day, principal, interest, charges, repaid } = account;
  const packed: PackedAccount = {
    at: [day, open[0].seq, open[0].earnsFrom, principal, interest, charges, repaid],
    periods,
    rows,
  };
  open.forEach((row, place) => {
    const days = row.earnsUntil - row.earnsFrom;
    if (periods.length > 0 && periods[periods.length - 1] === days) periods[periods.length - 2]++;
    else periods.push(1, days);
    const unpaid = row.principalDue - row.paidPrincipal;
    if (rows.at(-2) === unpaid && rows.at(-1) === row.interestDue) rows[rows.length - 3]++;
    else rows.push(1, unpaid, row.interestDue);
    const moved = row.due - row.earnsUntil;
    if (row.paidInterest || row.carried || moved) (packed.odd ??= {})[place] = [row.paidInterest, row.carried, moved];
  });
  if (account.fixedTotal) packed.fixedTotal = true;
  if (account.arrears) packed.late = { rule: account.arrears.rule, fraction: account.arrears.fraction };
  if (account.runningOn) packed.runningOn = account.runningOn;
  return packed;
}

/** Stops at the first unpaid row that lies wholly after `lastDay`. Tuples are read by index, which needs no iterator. */
function unpackRows({ at, periods, rows: runs, odd }: PackedAccount, lastDay: number): Row[] {
  const rows: Row[] = [];
  let from = at[2];
  let period = 0;
  let periodsLeft = periods[0];
  for (let run = 0; run < runs.length; run += 3) {
    for (let left = runs[run]; left > 0; left--) {
      if (periodsLeft-- === 0) periodsLeft = periods[(period += 2)] - 1;
      const row = newRow(at[1] + rows.length, from, (from += periods[period + 1]), runs[run + 1], runs[run + 2]);
      const figures = odd?.[rows.length];
      if (figures) {
        row.paidInterest = figures[0];
        row.carried = figures[1];
        row.due += figures[2];
      }
      rows.push(row);
      if (from > lastDay && row.due > lastDay && unpaidOf(row) > 0) return rows;
    }
  }
  return rows;
}

/** The account on `day`, or on its own day if that is later, with only the rows that matter by then. */
export function unpackAccount(packed: PackedAccount, day: number): Account {
  const { at, late } = packed;
  const lastDay = Math.max(day, at[0]);
  const account = newAccount(unpackRows(packed, lastDay), at[3], at[4], packed.fixedTotal === true);
  account.day = at[0];
  account.charges = at[5];
  account.repaid = at[6];
  account.arrears = late && { rule: late.rule, end: 0, unpaid: 0, fraction: late.fraction };
  account.runningOn = packed.runningOn;
  advance(account, lastDay);
  return account;
}

function rowsEndingBy({ at, periods }: PackedAccount, day: number): number {
  let count = 0;
  let daysLeft = day - at[2];
  for (let run = 0; run < periods.length && daysLeft >= 0; run += 2) {
    const runDays = periods[run] * periods[run + 1];
    count += runDays <= daysLeft ? periods[run] : Math.floor(daysLeft / periods[run + 1]);
    daysLeft -= runDays;
  }
  return count;
}

/** The unpacked account's amount due. Where days add nothing and every row is plain, it needs no unpacking. */
export function packedAmountDue(packed: PackedAccount, day: number): Cents {
  if (packed.late || packed.runningOn || packed.odd) return amountDueOf(unpackAccount(packed, day));
  const { at, rows } = packed;
  let amount = at[5];
  for (let run = 0, left = rowsEndingBy(packed, day > at[0] ? day : at[0]); left > 0; left -= rows[run], run += 3) {
    amount += (left < rows[run] ? left : rows[run]) * (rows[run + 1] + rows[run + 2]);
  }
  return amount;
}
