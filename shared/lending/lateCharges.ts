import { unpaidOf, type Account, type Arrears } from "./account";
import { floorOf, remainderOf } from "./exact";
import { dailyRate, percentOf } from "./rates";
import type { LateCharges } from "./terms";

export function newArrears(rule: LateCharges): Arrears {
  // Starting from half a cent makes the running total round half up, however the days are cut by events.
  return { rule, end: 0, unpaid: 0, fraction: rule.interest ? dailyRate(rule.interest).denominator / 2 : 0 };
}

function chargeInterest(account: Account, arrears: Arrears, days: number): void {
  if (!arrears.rule.interest || arrears.unpaid === 0) return;
  const { numerator, denominator } = dailyRate(arrears.rule.interest);
  const fraction = arrears.fraction + remainderOf(arrears.unpaid, numerator * days, denominator);
  account.charges += floorOf(arrears.unpaid, numerator * days, denominator) + Math.floor(fraction / denominator);
  arrears.fraction = fraction % denominator;
}

/** Charges the days after the account's own, up to `day`. An instalment is late from the day after its grace ends. */
export function chargeUntil(account: Account, arrears: Arrears, day: number): void {
  const { fee, graceDays } = arrears.rule;
  let charged = account.day;
  for (; arrears.end < account.rows.length; arrears.end++) {
    const row = account.rows[arrears.end];
    const lastGraceDay = row.due + graceDays;
    if (lastGraceDay >= day) break;
    const unpaid = unpaidOf(row);
    // An account unpacked from a summary meets rows that were charged before it was packed.
    if (lastGraceDay >= charged) {
      chargeInterest(account, arrears, lastGraceDay - charged);
      charged = lastGraceDay;
      if (fee && unpaid > 0) account.charges += "amount" in fee ? fee.amount : percentOf(unpaid, fee.pct);
    }
    arrears.unpaid += unpaid;
  }
  chargeInterest(account, arrears, day - charged);
}
