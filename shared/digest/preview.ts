import { mostThatCanBeTaken, unpaidOf, type LoanEvent, type Movement, type PaymentEvent } from "@/shared/lending";
import { stateOf, type LoanState } from "@/shared/lending/replay";
import { applyEvent, runLoan, type Run } from "@/shared/lending/run";
import { MAX_CENTS, type Cents, type Day } from "@/shared/primitives";
import type { LoanFile, ReceiptFigures } from "@/shared/records";
import { datedTermsOf, moneyEntriesOf, presentDayOf } from "./file";

export type ProposedPayment = Pick<PaymentEvent, "paidOn" | "amount" | "allocation" | "covers">;

export interface PaymentRefused {
  refusal: "nothing" | "closed" | "tooMuch";
  most: Cents;
}

export interface PaymentEffect {
  refusal: undefined;
  receipt: ReceiptFigures;
  closes: boolean;
  /** After an extra payment, what the first rebuilt instalment falls to. */
  laterInstalment?: Cents;
  /** How much more this is than the payoff: interest not yet earned, on instalments that the client chose to cover. */
  abovePayoff: Cents;
  after: LoanState;
}

export type PaymentPreview = PaymentRefused | PaymentEffect;

/** Sorts after every real instant, as a payment made now comes last in its day. */
const LATEST = "9999";

function eventOf(proposal: ProposedPayment): PaymentEvent {
  return { ...proposal, kind: "payment", id: "", paidAt: LATEST };
}

/** An opening amount was paid before the loan came in, so a payment of any day finds it there. */
function runBeforePayment(file: LoanFile, paidOn: Day): Run {
  const events = moneyEntriesOf(file).map((entry) => (entry.kind === "opening" ? { ...entry, paidOn } : entry));
  return runLoan<LoanEvent>(datedTermsOf(file.loan), events, paidOn);
}

export function stateBeforePayment(file: LoanFile, paidOn: Day): LoanState {
  return stateOf(runBeforePayment(file, paidOn));
}

export function receiptOf(movement: Movement, after: LoanState): ReceiptFigures {
  const { toPrincipal, toInterest, toCharges, extra, firstSeq, lastSeq } = movement;
  const receipt: ReceiptFigures = {
    toPrincipal,
    toInterest,
    // Late charges have no ceiling, and a debt past the limit must still be payable.
    balance: Math.min(after.balance, MAX_CENTS),
    stillDue: Math.min(after.amountDue, MAX_CENTS),
  };
  if (toCharges > 0) receipt.toCharges = toCharges;
  if (extra > 0 && !after.closed) receipt.extra = extra;
  if (after.nextDue) receipt.nextDue = { day: after.nextDue.day, amount: after.nextDue.amount };
  if (firstSeq > 0) {
    receipt.covered = [firstSeq, lastSeq];
    const part = after.instalments.slice(firstSeq - 1, lastSeq).find((instalment) => instalment.status !== "paid");
    if (part) receipt.partFrom = part.seq;
  }
  return receipt;
}

/** A back-dated payment must also leave room for the entries that follow it. */
function mostBeforeLaterEntries(file: LoanFile, proposal: ProposedPayment, ceiling: Cents): Cents {
  const terms = datedTermsOf(file.loan);
  const events: LoanEvent[] = moneyEntriesOf(file);
  const { credit } = runLoan(terms, events).account;
  const fits = (amount: Cents): boolean =>
    runLoan(terms, [...events, eventOf({ ...proposal, amount })]).account.credit <= credit;
  if (proposal.amount <= ceiling && fits(proposal.amount)) return ceiling;
  let [low, high] = [0, ceiling];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Why a payment cannot be taken, or what it would do. Amounts are checked here only: cash once taken always stands. */
export function previewPayment(file: LoanFile, proposal: ProposedPayment): PaymentPreview {
  const { paidOn, amount, allocation, covers = 0 } = proposal;
  const run = runBeforePayment(file, paidOn);
  if (run.closed) return { refusal: "closed", most: 0 };
  const before = stateOf(run);
  let most = mostThatCanBeTaken(before, allocation, covers);
  if (!Number.isInteger(amount) || amount <= 0) return { refusal: "nothing", most };
  if (presentDayOf(file, paidOn) > paidOn) most = mostBeforeLaterEntries(file, proposal, most);
  if (amount > most) return { refusal: "tooMuch", most };

  const movement = applyEvent(run, eventOf(proposal));
  const after = stateOf(run);
  const receipt = receiptOf(movement, after);
  const rebuilt = after.instalments.find(({ status, dueDate }) => status === "pending" && dueDate > paidOn);
  const laterInstalment = receipt.extra && rebuilt ? unpaidOf(rebuilt) : undefined;
  const abovePayoff = Math.max(0, amount - before.payoff);
  return { refusal: undefined, receipt, closes: after.closed !== undefined, laterInstalment, abovePayoff, after };
}
