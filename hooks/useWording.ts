import { useTranslation } from "react-i18next";
import type { Wording } from "@/lib/activity/wordEdits";
import { useBook } from "./useBook";
import { useFormat } from "./useFormat";

/** What it takes to put a change into words. */
export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, areas } = useBook(({ members, areas }) => ({ members, areas }));
  return { t, format, members, areas };
}
