import type { Language } from "@/shared/primitives";

/** The languages sit side by side, so that a missing one is a type error. */
export type Message = Record<Language, string>;

export interface Messages {
  [key: string]: Message | Messages;
}

export type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Message ? string : InOneLanguage<Tree[Key]>;
};
