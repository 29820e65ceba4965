import { dayNumber } from "@/shared/days";
import type { Day } from "@/shared/primitives";
import { amountDueOf, balanceOf, newAccount, newRow, owedInterestOf, type Account, type Row } from "./account";
import { advance } from "./advance";
import { cadenceOf } from "./dueDates";
import type { DatesMovedEvent, LoanEvent } from "./events";
import { sumOf } from "./exact";
import type { Pricing } from "./extra";
import { newArrears } from "./lateCharges";
import { keepAsCredit, newMovement, type Movement } from "./movement";
import { pay } from "./payment";
import { periodRates } from "./rates";
import { partsOf } from "./schedule";
import { settle } from "./settlement";
import type { DatedTerms } from "./terms";

/** A loan with its events applied. */
export interface Run<Event extends LoanEvent = LoanEvent> {
  account: Account;
  pricing: Pricing;
  /** The account's rows, which outlive it when the loan is cancelled. */
  rows: Row[];
  movements: Movement<Event>[];
  closed?: { on: Day; by: LoanEvent["kind"] };
}

type Ordered = Pick<LoanEvent, "paidOn" | "paidAt" | "id">;

export function compareEvents(a: Ordered, b: Ordered): number {
  if (a.paidOn !== b.paidOn) return a.paidOn < b.paidOn ? -1 : 1;
  if (a.paidAt !== b.paidAt) return a.paidAt < b.paidAt ? -1 : 1;
  return a.id < b.id ? -1 : a.id > b.id ? 1 : 0;
}

/** An opening amount was paid before the loan came in, so it goes first whatever day it was entered. */
function replayOrder(a: LoanEvent, b: LoanEvent): number {
  if ((a.kind === "opening") === (b.kind === "opening")) return compareEvents(a, b);
  return a.kind === "opening" ? -1 : 1;
}

function start<Event extends LoanEvent>(terms: DatedTerms): Run<Event> {
  const rates = periodRates(terms);
  const { principals, interests } = partsOf(terms, rates);
  const rows: Row[] = [];
  for (let index = 0, from = dayNumber(terms.startDate); index < principals.length; index++) {
    const due = dayNumber(terms.dueDates[index]);
    rows.push(newRow(index + 1, from, due, principals[index], interests[index]));
    from = due;
  }
  const account = newAccount(rows, terms.principal, sumOf(interests), terms.fixedTotal === true);
  if (terms.lateCharges) account.arrears = newArrears(terms.lateCharges);
  if (terms.method === "interest_only") {
    const rate = { numerator: rates.numerators[rows.length - 1], denominator: rates.denominator };
    account.runningOn = { rate, cadence: cadenceOf(terms) };
  }
  return { account, pricing: { terms, rates, base: terms.principal }, rows, movements: [], closed: undefined };
}

function moveDates({ rows, dueEnd, day }: Account, { dates }: DatesMovedEvent): void {
  for (const { seq, dueDate } of dates) {
    if (seq > dueEnd && seq <= rows.length) rows[seq - 1].due = Math.max(day, dayNumber(dueDate));
  }
  // Moves made apart on two devices may cross, and instalments must stay in order.
  for (let index = Math.max(1, dueEnd); index < rows.length; index++) {
    rows[index].due = Math.max(rows[index].due, rows[index - 1].due + 1);
  }
}

/** From here on nothing is owed, so any later payment is credit. */
function cancel(run: Run, movement: Movement): void {
  const { account } = run;
  movement.toPrincipal = account.principal;
  movement.toInterest = owedInterestOf(account);
  movement.toCharges = account.charges;
  run.account = { ...newAccount([], 0, 0, false), day: account.day, credit: account.credit };
}

export function applyEvent<Event extends LoanEvent>(run: Run<Event>, event: Event): Movement<Event> {
  const { account, pricing } = run;
  const movement = newMovement(event);
  // No days pass before an opening amount, so the instalments that it covers were never late.
  if (event.kind !== "opening") advance(account, dayNumber(event.paidOn));
  const dueBefore = amountDueOf(account);

  if (event.kind === "payment") {
    pay(account, pricing, movement, event.allocation, event.covers ?? 0);
    if (movement.left > 0) keepAsCredit(account, movement);
  } else if (event.kind === "refund") {
    account.credit -= movement.left;
    movement.left = 0;
  } else if (event.kind === "datesMoved") moveDates(account, event);
  else if (event.kind === "cancellation") cancel(run, movement);
  else settle(account, pricing, movement, event.kind, run.movements);

  movement.isExtra = movement.extra > 0;
  movement.toDue = dueBefore - amountDueOf(account);
  account.repaid += movement.toPrincipal + movement.toInterest + movement.toCharges;
  if (!run.closed && balanceOf(run.account) === 0) run.closed = { on: event.paidOn, by: event.kind };
  run.movements.push(movement);
  return movement;
}

/** With no `asOf` every event counts, and the run ends on the day of the last. */
export function runLoan<Event extends LoanEvent>(terms: DatedTerms, events: readonly Event[], asOf?: Day): Run<Event> {
  const run = start<Event>(terms);
  const standing = events.filter((event) => !event.voidedAt && (asOf === undefined || event.paidOn <= asOf));
  let lastDay = asOf;
  for (const event of standing.sort(replayOrder)) {
    applyEvent(run, event);
    if (lastDay === undefined || event.paidOn > lastDay) lastDay = event.paidOn;
  }
  if (lastDay !== undefined) advance(run.account, dayNumber(lastDay));
  return run;
}
