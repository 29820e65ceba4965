import { useContext } from "react";
import { FormatContext } from "@/context/FormatContext";
import type { Format } from "@/shared/format";

/** In the user's language, with the business's currency and time zone. */
export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error("useFormat needs an open book.");
  return format;
}
