/** What a 58 mm printer would put on paper for some ESC/POS commands. */
export interface Paper {
  /** `columns` counts double-width letters twice. */
  lines: { text: string; columns: number }[];
  pictures: { width: number; height: number; blackDots: number }[];
}

const [LINE_FEED, ESC, FS, GS] = [0x0a, 0x1b, 0x1c, 0x1d];
const CODE_PAGE_850 = {
  number: 2,
  upperHalf:
    "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐" +
    "└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0",
};
/** Whole lengths, by the first two bytes. */
const COMMAND_LENGTHS: Record<string, number> = {
  [`${ESC}@`]: 2,
  [`${FS}.`]: 2,
  [`${ESC}M`]: 3,
  [`${ESC}E`]: 3,
  [`${ESC}a`]: 3,
  [`${ESC}t`]: 3,
  [`${GS}!`]: 3,
  [`${GS}v`]: 8,
};

/** Reads the commands that receipts use, and throws on any other. */
export function printedPaper(bytes: ArrayLike<number>): Paper {
  const paper: Paper = { lines: [], pictures: [] };
  let line = { text: "", columns: 0 };
  let codePage = 0;
  let letterWidth = 1;

  for (let at = 0; at < bytes.length;) {
    const byte = bytes[at];
    if (byte === LINE_FEED) {
      paper.lines.push(line);
      line = { text: "", columns: 0 };
      at++;
    } else if (byte >= 0x20) {
      if (byte >= 0x80 && codePage !== CODE_PAGE_850.number) throw new Error(`An accent in code page ${codePage}`);
      line.text += byte < 0x80 ? String.fromCharCode(byte) : CODE_PAGE_850.upperHalf[byte - 0x80];
      line.columns += letterWidth;
      at++;
    } else {
      const command = `${byte}${String.fromCharCode(bytes[at + 1])}`;
      if (!(command in COMMAND_LENGTHS)) throw new Error(`Unknown command ${command} at byte ${at}`);
      if (command === `${ESC}t`) codePage = bytes[at + 2];
      if (command === `${GS}!`) letterWidth = (bytes[at + 2] >> 4) + 1;
      if (command === `${GS}v`) {
        const [rowBytes, height] = [4, 6].map((offset) => bytes[at + offset] + 256 * bytes[at + offset + 1]);
        const dots = Array.from({ length: rowBytes * height }, (_, index) => bytes[at + 8 + index].toString(2));
        paper.pictures.push({ width: rowBytes * 8, height, blackDots: dots.join("").replaceAll("0", "").length });
        at += dots.length;
      }
      at += COMMAND_LENGTHS[command];
    }
  }
  return paper;
}
