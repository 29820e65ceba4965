const BUILT_IN_FORMATS: Record<string, string> = { 9: "0%", 10: "0.00%" };

/** The number format of each cell style, without its literal text. */
export function numberFormats(styles: string): string[] {
  const idOf = (tag: string): string => /numFmtId="(\d+)"/.exec(tag)?.[1] ?? "";
  const codes = { ...BUILT_IN_FORMATS };
  for (const tag of styles.match(/<numFmt [^>]*>/g) ?? []) {
    codes[idOf(tag)] = (/formatCode="([^"]*)"/.exec(tag)?.[1] ?? "").replace(/&quot;.*?&quot;|[\\_]./g, "");
  }
  const cellStyles = /<cellXfs.*?<\/cellXfs>/s.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map((tag) => codes[idOf(tag)] ?? "");
}

/**
 * What the lender sees in a cell whose stored value says less: 20% is stored as 0.2, an ID lacks the zeros that its
 * format adds, and #REF! would be read as empty. Undefined for any other cell.
 */
export function shownText(type: string, value: string, format = ""): string | undefined {
  if (type === "e") return value;
  if (type !== "n") return undefined;
  if (format.includes("%")) return `${Number((Number(value) * 100).toFixed(4))}%`;
  if (/^\(?00[0 ()/-]*$/.test(format)) return value.padStart(format.replace(/[^0]/g, "").length, "0");
  return undefined;
}
