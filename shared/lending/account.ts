import type { Cents } from "@/shared/primitives";
import type { Cadence } from "./dueDates";
import { roundOf } from "./exact";
import type { Rate } from "./rates";
import type { LateCharges } from "./terms";

export interface Amounts {
  principalDue: Cents;
  interestDue: Cents;
  paidPrincipal: Cents;
  paidInterest: Cents;
}

/** An instalment during a replay. Its days are day numbers. */
export interface Row extends Amounts {
  seq: number;
  due: number;
  /** The period that earns its interest, which stays put when `due` is moved. */
  earnsFrom: number;
  earnsUntil: number;
  /** The part of `interestDue` that was earned on principal since paid early. */
  carried: Cents;
  /** The part of what is paid that came with no cash. */
  settled: Cents;
  /** When the last money reached it. */
  paidOn: number;
}

export interface Arrears {
  rule: LateCharges;
  /** Rows before this one are past their grace days. */
  end: number;
  /** What is unpaid on those rows. */
  unpaid: Cents;
  /** The part of a cent of late interest not yet charged, over the daily rate's denominator. */
  fraction: number;
}

/** The working state of a replay. Sums and positions are kept up as it goes, so that no event rereads the schedule. */
export interface Account {
  rows: Row[];
  day: number;
  /** Rows before this one are due. */
  dueEnd: number;
  /** No row before these owes principal, or interest. */
  firstPrincipal: number;
  firstInterest: number;
  /** Unpaid on all rows. */
  principal: Cents;
  interest: Cents;
  /** Unpaid on due rows. */
  duePrincipal: Cents;
  dueInterest: Cents;
  charges: Cents;
  /** All that has lowered the debt, in cash or not. */
  repaid: Cents;
  /** Below 0 when more was refunded than the client was owed. */
  credit: Cents;
  fixedTotal: boolean;
  arrears: Arrears | undefined;
  /** How an interest-only loan goes on past its last date. */
  runningOn: { rate: Rate; cadence: Cadence } | undefined;
}

export function newRow(seq: number, earnsFrom: number, due: number, principalDue: Cents, interestDue: Cents): Row {
  return {
    seq,
    due,
    earnsFrom,
    earnsUntil: due,
    principalDue,
    interestDue,
    paidPrincipal: 0,
    paidInterest: 0,
    carried: 0,
    settled: 0,
    paidOn: 0,
  };
}

/** An account on which no day has passed yet. */
export function newAccount(rows: Row[], principal: Cents, interest: Cents, fixedTotal: boolean): Account {
  return {
    rows,
    day: -1,
    dueEnd: 0,
    firstPrincipal: 0,
    firstInterest: 0,
    principal,
    interest,
    duePrincipal: 0,
    dueInterest: 0,
    charges: 0,
    repaid: 0,
    credit: 0,
    fixedTotal,
    arrears: undefined,
    runningOn: undefined,
  };
}

export function unpaidOf(instalment: Amounts): Cents {
  return instalment.principalDue + instalment.interestDue - instalment.paidPrincipal - instalment.paidInterest;
}

export function isUntouched(row: Row): boolean {
  return row.paidPrincipal === 0 && row.paidInterest === 0;
}

/** No row before this one is open. */
export function firstOpen(account: Account): number {
  return Math.min(account.firstPrincipal, account.firstInterest);
}

/** The share of `interest` that the row's period has earned by the day. */
export function earnedShare(row: Row, interest: Cents, day: number): Cents {
  if (day >= row.earnsUntil) return interest;
  return day <= row.earnsFrom ? 0 : roundOf(interest, day - row.earnsFrom, row.earnsUntil - row.earnsFrom);
}

/** Interest earned and not paid on a row that is not due yet. */
export function accruedOn(row: Row, day: number): Cents {
  return Math.max(0, row.carried + earnedShare(row, row.interestDue - row.carried, day) - row.paidInterest);
}

export function accruedInterestOf({ rows, day, dueEnd, dueInterest }: Account): Cents {
  let accrued = dueInterest;
  for (let index = dueEnd; index < rows.length && rows[index].earnsFrom <= day; index++) {
    accrued += accruedOn(rows[index], day);
  }
  return accrued;
}

/** The interest that closing the loan now would cost. */
export function owedInterestOf(account: Account): Cents {
  return account.fixedTotal ? account.interest : accruedInterestOf(account);
}

export function payoffOf(account: Account): Cents {
  return account.principal + owedInterestOf(account) + account.charges;
}

export function amountDueOf(account: Account): Cents {
  return account.duePrincipal + account.dueInterest + account.charges;
}

export function balanceOf(account: Account): Cents {
  return account.principal + account.interest + account.charges;
}
