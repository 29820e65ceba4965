export interface OutputFile {
  name: string;
  type: "application/pdf" | "text/csv" | "application/json";
  /** In order. A large file comes in parts so that it is never joined in memory. */
  parts: (Uint8Array | string)[];
}

const MAX_STEM_LENGTH = 80;

/** A name that every file system and chat app accepts, whatever names went into it. */
export function safeFileName(stem: string, extension: string): string {
  const words = stem
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .match(/[A-Za-z0-9]+/g);
  return `${(words ?? ["Ronda"]).join("-").slice(0, MAX_STEM_LENGTH)}.${extension}`;
}
