import type { Translate } from "@/lib/i18n";
import type { Instalment, InstalmentStatus, LoanEvent, LoanState } from "@/shared/lending";
import type { Day } from "@/shared/primitives";

/** To the engine an instalment that owes nothing is paid. A reader must also know when no money came. */
export type Fate = InstalmentStatus | "dueToday" | "renewed" | "writtenOff" | "cancelled";

export interface ScheduleLine extends Instalment {
  fate: Fate;
}

const FATE_BY: Partial<Record<LoanEvent["kind"], Fate>> = { renewal: "renewed", writeOff: "writtenOff" };

export function scheduleLines({ instalments, movements, status }: LoanState, today: Day): ScheduleLine[] {
  const lastReachedAs = new Array<Fate>(instalments.length + 1).fill("paid");
  for (const { event, firstSeq, lastSeq } of movements) {
    lastReachedAs.fill(FATE_BY[event.kind] ?? "paid", firstSeq, lastSeq + 1);
  }

  function fateOf(instalment: Instalment): Fate {
    if (instalment.status === "paid") return lastReachedAs[instalment.seq];
    if (status === "cancelled") return status;
    return instalment.dueDate === today ? "dueToday" : instalment.status;
  }

  return instalments.map((instalment) => ({ ...instalment, fate: fateOf(instalment) }));
}

export function fateText({ fate, status }: ScheduleLine, t: Translate): string {
  return fate === status ? t(`instalmentStatus.${status}`) : t(`loans.fate.${fate as Exclude<Fate, InstalmentStatus>}`);
}
