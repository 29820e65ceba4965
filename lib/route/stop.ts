import { duesOf, standingOf, type DayDues, type LoanStanding, type LoanSummary } from "@/shared/digest";
import type { Day, Id } from "@/shared/primitives";
import type { Client } from "@/shared/records";

/** One loan to call on. A client with two loans is two stops, so that paying either takes the same three taps. */
export class Stop {
  /** The loan's. */
  readonly id: Id;
  readonly dues: DayDues;
  /** A payment of any size was taken on the day, or a visit was recorded. */
  readonly done: boolean;
  private known?: LoanStanding;

  constructor(
    readonly loan: LoanSummary,
    readonly client: Client,
    readonly day: Day,
  ) {
    this.id = loan.id;
    this.dues = duesOf(loan, day);
    this.done = this.dues.collected > 0 || loan.lastVisit?.day === day;
  }

  /** Worked out when first asked for, which the Route does only for the cards on screen. */
  get standing(): LoanStanding {
    return (this.known ??= standingOf(this.loan, this.day));
  }
}

// A summary keeps its identity until its loan changes, so after a payment only that loan is worked out again.
const lastStops = new WeakMap<LoanSummary, Stop>();

export function stopFor(loan: LoanSummary, client: Client, day: Day): Stop {
  let stop = lastStops.get(loan);
  if (stop?.day !== day || stop.client !== client) lastStops.set(loan, (stop = new Stop(loan, client, day)));
  return stop;
}
