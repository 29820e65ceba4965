import { PixelRatio } from "react-native";

// In ems, at Outfit's heaviest weight.
const WIDTHS: Record<string, number> = { "0": 0.68, "1": 0.41, ".": 0.3, ",": 0.3, " ": 0.2, i: 0.3, l: 0.3, m: 0.9 };
const widthOf = (character: string): number => WIDTHS[character] ?? (/[\da-z]/.test(character) ? 0.61 : 0.76);

/** An estimate that errs wide, so that a figure gets its room with no second layout pass. */
export function textWidth(text: string, fontSize: number): number {
  return [...text].reduce((sum, character) => sum + widthOf(character), 0) * fontSize;
}

/** Room that is kept for words, grown with the system's text size. */
export function textRoom(width: number): number {
  return width * PixelRatio.getFontScale();
}
