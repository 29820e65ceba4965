import type { PDFDocument, PDFFont } from "@cantoo/pdf-lib";
import { plainSpelling } from "@/lib/documents/plainSpelling";
import { breathe } from "@/lib/store/chunked";

/** Glyph codes in one font. */
interface Run {
  font: PDFFont;
  codes: string;
}

export interface ShapedText {
  runs: Run[];
  /** At size 1. */
  width: number;
}

const UNKNOWN_LETTER = "\ufffd";

/**
 * Fonts of one weight, each standing in for what those before it lack. Text is shaped once per character and
 * remembered, because the library's own layout of every cell would take minutes on a month of payments.
 */
export class Typeface {
  private readonly characters = new Map<string, ShapedText>();
  private readonly texts = new Map<string, ShapedText>();

  private constructor(private readonly fonts: { font: PDFFont; has: Set<number> }[]) {}

  static async embed(pdf: PDFDocument, files: Uint8Array[]): Promise<Typeface> {
    const fonts = [];
    for (const file of files) {
      await breathe();
      // Digits of one width line up in columns.
      const font = await pdf.embedFont(file, { subset: true, features: { tnum: true } });
      fonts.push({ font, has: new Set(font.getCharacterSet()) });
    }
    return new Typeface(fonts);
  }

  shape(text: string): ShapedText {
    const known = this.texts.get(text);
    if (known) return known;
    const shaped: ShapedText = { runs: [], width: 0 };
    for (const character of text.normalize("NFC")) {
      const { runs, width } = this.characters.get(character) ?? this.shapeCharacter(character);
      shaped.width += width;
      for (const run of runs) {
        const last = shaped.runs[shaped.runs.length - 1];
        if (last?.font === run.font) last.codes += run.codes;
        else shaped.runs.push({ ...run });
      }
    }
    this.texts.set(text, shaped);
    return shaped;
  }

  /** Breaks text at spaces, or inside a word that is too long, into lines no wider than `room` at size 1. */
  wrap(text: string, room: number): string[] {
    const fits = (line: string): boolean => this.shape(line).width <= room + 1e-6;
    if (!text.includes("\n") && fits(text)) return [text];
    return text.split("\n").flatMap((paragraph) => {
      const lines = [""];
      for (const piece of paragraph.split(/( )/).flatMap((word) => (fits(word) ? [word] : [...word]))) {
        if (piece === " " || fits(lines[lines.length - 1] + piece)) lines[lines.length - 1] += piece;
        else lines.push(piece);
      }
      return lines.map((line) => line.trim());
    });
  }

  private shapeCharacter(character: string): ShapedText {
    const font = character >= " " && this.fonts.find(({ has }) => has.has(character.codePointAt(0) ?? 0))?.font;
    const shaped = font
      ? { runs: [{ font, codes: font.encodeText(character).asString() }], width: font.widthOfTextAtSize(character, 1) }
      : this.shape(plainSpelling(character) || (/\p{L}/u.test(character) ? UNKNOWN_LETTER : ""));
    this.characters.set(character, shaped);
    return shaped;
  }
}
