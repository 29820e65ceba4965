const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Numbers pasted from a phone's contacts also carry invisible direction marks and typographic dashes.
const SEPARATORS = /[\s.,\-/()+\u200b-\u2015\u202a-\u202e]/g;

/** Shorter than this, equal endings are a coincidence. */
const LOCAL_NUMBER_LENGTH = 7;

/** Lower case and without accents, so that "ines" equals "Inés" and "Inês". */
export function fold(text: string): string {
  // On Android, `normalize` is a slow call into Java.
  return (BEYOND_ASCII.test(text) ? text.normalize("NFD").replace(ACCENTS, "") : text).toLowerCase();
}

export function compareFolded(one: string, other: string): number {
  return one < other ? -1 : one > other ? 1 : 0;
}

/** An ID or a phone number without the marks that only make it easier to read. */
export function compact(text: string | undefined): string {
  return text ? fold(text).replace(SEPARATORS, "") : "";
}

/** Compares compacted numbers, either of which may carry the country code. */
export function isSamePhone(one: string, other: string): boolean {
  const [shorter, longer] = one.length <= other.length ? [one, other] : [other, one];
  return shorter.length >= LOCAL_NUMBER_LENGTH ? longer.endsWith(shorter) : shorter !== "" && shorter === longer;
}
