/** A generous estimate for Outfit, so that a figure gets its room with no second layout pass. */
export function textWidth(text: string, fontSize: number): number {
  const narrow = text.match(/[., :il]/g)?.length ?? 0;
  return ((text.length - narrow) * 0.66 + narrow * 0.3) * fontSize;
}
