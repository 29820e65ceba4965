import type { Cents } from "@/shared/primitives";
import { firstOpen, newAccount, newRow, unpaidOf, type Account, type Row } from "./account";
import { advance } from "./advance";
import type { LateCharges } from "./terms";

/** An open loan's account as small plain JSON, from which days can pass but on which nothing can be paid. */
export interface PackedAccount {
  /** The account's day, and the first open row's number and start. */
  at: [day: number, seq: number, earnsFrom: number];
  sums: [principal: Cents, interest: Cents, charges: Cents, repaid: Cents];
  /** Runs of periods of one length: how many, then their days. */
  periods: number[];
  /**
   * Runs of like rows: how many, unpaid principal, interest, and then, unless they are 0, interest paid, interest
   * carried and days moved.
   */
  rows: number[][];
  fixedTotal?: true;
  late?: { rule: LateCharges; fraction: number };
  runningOn?: Account["runningOn"];
}

function figuresOf(row: Row): number[] {
  const figures = [1, row.principalDue - row.paidPrincipal, row.interestDue];
  const moved = row.due - row.earnsUntil;
  if (row.paidInterest || row.carried || moved) figures.push(row.paidInterest, row.carried, moved);
  return figures;
}

function areAlike(run: number[], figures: number[]): boolean {
  return run.length === figures.length && run.every((figure, index) => index === 0 || figure === figures[index]);
}

export function packAccount(account: Account): PackedAccount {
  // The last row stays even when only late charges are owed.
  const open = account.rows.slice(Math.min(firstOpen(account), account.rows.length - 1));
  const periods: number[] = [];
  const rows: number[][] = [];
  for (const row of open) {
    const days = row.earnsUntil - row.earnsFrom;
    if (periods.length > 0 && periods[periods.length - 1] === days) periods[periods.length - 2]++;
    else periods.push(1, days);
    const figures = figuresOf(row);
    if (rows.length > 0 && areAlike(rows[rows.length - 1], figures)) rows[rows.length - 1][0]++;
    else rows.push(figures);
  }
  const packed: PackedAccount = {
    at: [account.day, open[0].seq, open[0].earnsFrom],
    sums: [account.principal, account.interest, account.charges, account.repaid],
    periods,
    rows,
  };
  if (account.fixedTotal) packed.fixedTotal = true;
  if (account.arrears) packed.late = { rule: account.arrears.rule, fraction: account.arrears.fraction };
  if (account.runningOn) packed.runningOn = account.runningOn;
  return packed;
}

/** Stops at the first unpaid row that lies wholly after `lastDay`. Tuples are read by index, which needs no iterator. */
function unpackRows({ at, periods, rows: runs }: PackedAccount, lastDay: number): Row[] {
  const rows: Row[] = [];
  let from = at[2];
  let period = 0;
  let periodsLeft = periods[0];
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    for (let left = run[0]; left > 0; left--) {
      if (periodsLeft-- === 0) periodsLeft = periods[(period += 2)] - 1;
      const row = newRow(at[1] + rows.length, from, (from += periods[period + 1]), run[1], run[2]);
      if (run.length > 3) {
        row.paidInterest = run[3];
        row.carried = run[4];
        row.due += run[5];
      }
      rows.push(row);
      if (from > lastDay && row.due > lastDay && unpaidOf(row) > 0) return rows;
    }
  }
  return rows;
}

/** The account on `day`, or on its own day if that is later, with only the rows that matter by then. */
export function unpackAccount(packed: PackedAccount, day: number): Account {
  const { at, sums, late } = packed;
  const lastDay = Math.max(day, at[0]);
  const account = newAccount(unpackRows(packed, lastDay), sums[0], sums[1], packed.fixedTotal === true);
  account.day = at[0];
  account.charges = sums[2];
  account.repaid = sums[3];
  account.arrears = late && { rule: late.rule, end: 0, unpaid: 0, fraction: late.fraction };
  account.runningOn = packed.runningOn;
  advance(account, lastDay);
  return account;
}
