import { amountForInstalments, openCount, type Allocation, type LoanState } from "@/shared/lending";
import type { Cents } from "@/shared/primitives";

/** What money above the amount due is for. */
export const SURPLUSES = ["principal", "instalments"] as const;
export type Surplus = (typeof SURPLUSES)[number];

/** The buttons of Quick Pay. */
export type Offer = "due" | "one" | "next" | "lower" | "other" | "interest" | "payoff";

/** What the collector chose. It holds no worked-out amount, so it stays right when the date or the loan changes. */
export interface PayChoice {
  /** A number is a count of instalments, from the stepper. */
  offer?: Offer | number;
  /** For `lower` and `other`; undefined while it cannot be read. */
  typedAmount?: Cents;
  surplus: Surplus;
  allocation: Allocation;
}

export interface Proposal {
  amount: Cents;
  allocation: Allocation;
  covers: number;
}

/** Once an interest-only loan asks for its principal, most clients keep it and go on paying the interest. */
function mayKeepPrincipal({ interestOnly, instalments, dueCount }: LoanState): boolean {
  const open = interestOnly ? instalments.filter(({ status }) => status !== "paid") : [];
  return open.slice(0, Math.max(1, dueCount)).some(({ principalDue, paidPrincipal }) => principalDue > paidPrincipal);
}

/** The interest due or, for a client who keeps the principal and comes early, the running period's. */
function interestOffered(state: LoanState): Cents {
  if (state.interestDue > 0 || !mayKeepPrincipal(state)) return state.interestDue;
  return state.balance - state.outstandingPrincipal - state.charges;
}

/** The second of the three taps. With a fixed total, paying early changes nothing, so there is nothing to choose. */
export function mainOffers(state: LoanState): Offer[] {
  const keeps = mayKeepPrincipal(state);
  const interest: Offer[] = keeps && interestOffered(state) > 0 ? ["interest"] : [];
  if (state.amountDue > 0) return state.dueCount > 1 && !keeps ? ["due", "one"] : ["due", ...interest];
  return state.fixedTotal ? ["next"] : ["next", ...interest, "lower"];
}

export function foldedOffers(state: LoanState): Offer[] {
  return state.interestDue > 0 && !mayKeepPrincipal(state) ? ["interest", "payoff"] : ["payoff"];
}

export function isTyped(offer: PayChoice["offer"]): offer is "lower" | "other" {
  return offer === "lower" || offer === "other";
}

export function asksAboutSurplus({ offer, typedAmount = 0, allocation }: PayChoice, state: LoanState): boolean {
  return offer === "other" && typedAmount > state.amountDue && !state.fixedTotal && allocation !== "principal_only";
}

/** The fewest of the oldest open instalments that use up the amount. */
function instalmentsReachedBy(amount: Cents, state: LoanState): number {
  let [fewest, most] = [state.dueCount, openCount(state)];
  while (fewest < most) {
    const middle = Math.floor((fewest + most) / 2);
    if (amountForInstalments(state, middle) >= amount) most = middle;
    else fewest = middle + 1;
  }
  return fewest;
}

export function amountOffered(offer: Exclude<Offer, "lower" | "other"> | number, state: LoanState): Cents {
  if (offer === "due") return state.amountDue;
  if (offer === "interest") return interestOffered(state);
  if (offer === "payoff") return state.payoff;
  return amountForInstalments(state, typeof offer === "number" ? offer : 1);
}

function coversOf(choice: PayChoice, amount: Cents, state: LoanState): number {
  const { offer, surplus } = choice;
  if (typeof offer === "number") return Math.min(offer, openCount(state));
  if (offer === "one" || offer === "next") return 1;
  if (offer === "interest" && state.interestDue === 0) return openCount(state);
  if (surplus === "instalments" && asksAboutSurplus(choice, state)) return instalmentsReachedBy(amount, state);
  return state.dueCount;
}

/** Undefined until something is chosen, and again if a payment from another phone takes that offer away. */
export function proposalOf(choice: PayChoice, state: LoanState): Proposal | undefined {
  const { offer, typedAmount = 0 } = choice;
  if (offer === undefined) return undefined;
  const stands =
    typeof offer === "number" || isTyped(offer) || [...mainOffers(state), ...foldedOffers(state)].includes(offer);
  if (!stands) return undefined;

  const amount = isTyped(offer) ? typedAmount : amountOffered(offer, state);
  const allocation = offer === "interest" ? "interest_first" : offer === "payoff" ? "both" : choice.allocation;
  return { amount, allocation, covers: coversOf(choice, amount, state) };
}
