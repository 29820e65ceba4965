import { dayNumber } from "@/shared/days";
import { newRow, type Account } from "./account";
import { dateInCadence } from "./dueDates";
import { roundOf } from "./exact";
import { chargeUntil } from "./lateCharges";

/** Adds an instalment of interest for each period that has begun since an interest-only loan's last date. */
function runOn(account: Account, { rate, cadence }: NonNullable<Account["runningOn"]>, day: number): void {
  const { rows } = account;
  const interest = roundOf(account.principal, rate.numerator, rate.denominator);
  if (interest === 0) return;
  for (let last = rows[rows.length - 1]; last.earnsUntil < day; last = rows[rows.length - 1]) {
    const end = Math.max(dayNumber(dateInCadence(cadence, last.seq + 1)), last.earnsUntil + 1);
    const row = newRow(last.seq + 1, last.earnsUntil, end, 0, interest);
    row.due = Math.max(end, last.due + 1);
    rows.push(row);
    account.interest += interest;
  }
}

/** Lets the days pass until `day`, with no money moving. */
export function advance(account: Account, day: number): void {
  if (day < account.day) return;
  if (account.runningOn) runOn(account, account.runningOn, day);
  if (account.arrears) chargeUntil(account, account.arrears, day);
  const { rows } = account;
  while (account.dueEnd < rows.length && rows[account.dueEnd].due <= day) {
    const row = rows[account.dueEnd++];
    account.duePrincipal += row.principalDue - row.paidPrincipal;
    account.dueInterest += row.interestDue - row.paidInterest;
  }
  account.day = day;
}
