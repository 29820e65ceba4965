import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { Id } from "@/shared/primitives";

/** Shows while a change to the record has not reached the server. */
export function PendingMark({ id }: { id: Id }): ReactElement | null {
  const { t } = useTranslation();
  const unsent = useBook((book) => book.unsentIds.has(id));
  return unsent ? <Pill label={t("common.pendingSync")} tone="warning" icon="cloud-upload-outline" /> : null;
}
