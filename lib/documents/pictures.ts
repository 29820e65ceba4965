import { toBase64 } from "@exodus/bytes/base64.js";
import type { BookStore, Picture } from "@/lib/store/types";
import type { Id } from "@/shared/primitives";

/** Gives nothing for a picture that cannot be had now. */
export type PictureSource = (key: Id) => Promise<Picture | undefined>;

const PATIENCE_MS = 3_000;

/** On a weak signal, a document goes without a picture that this device lacks rather than keep the client waiting. */
export function picturesAtHand(store: Pick<BookStore, "picture">): PictureSource {
  return (key) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
      void store
        .picture(key)
        .then(resolve, () => resolve(undefined))
        .finally(() => clearTimeout(timer));
    });
}

export function pictureUri({ type, bytes }: Picture): string {
  return `data:${type};base64,${toBase64(bytes)}`;
}
