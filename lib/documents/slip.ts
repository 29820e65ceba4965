import type { Id } from "@/shared/primitives";

export interface Fact {
  label: string;
  value: string;
  strong?: boolean;
}

/** A narrow paper such as a receipt, already worded. Its preview, PDF, printout and chat message all come from this. */
export interface Slip {
  business: string;
  logoKey?: Id;
  header?: string;
  title: string;
  reference?: string;
  /** A warning that nobody should miss, such as "Voided". */
  stamp?: string;
  headline?: Fact;
  sections: Fact[][];
  signature?: { key: Id; caption: string };
  footer?: string;
  /** Without its extension. */
  fileName: string;
}

export function filledSections(slip: Pick<Slip, "sections">): Fact[][] {
  return slip.sections.filter((facts) => facts.length > 0);
}

/** Drops the entries of a list that were written as `condition && entry` and do not apply. */
export function present<Entry>(entries: (Entry | false | undefined)[]): Entry[] {
  return entries.filter((entry): entry is Entry => entry !== false && entry !== undefined);
}
