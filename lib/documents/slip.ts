import type { Id } from "@/shared/primitives";
import type { Picture } from "@/lib/store/types";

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

/** Gives nothing for a picture that cannot be had now: a document never waits for one. */
export type PictureSource = (key: Id) => Promise<Picture | undefined>;

export function filledSections(slip: Slip): Fact[][] {
  return slip.sections.filter((facts) => facts.length > 0);
}

/** Drops the entries of a list that were written as `condition && entry` and do not apply. */
export function present<Entry>(entries: (Entry | false | undefined)[]): Entry[] {
  return entries.filter((entry): entry is Entry => entry !== false && entry !== undefined);
}
