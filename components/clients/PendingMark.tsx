import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { Id } from "@/shared/primitives";

function PendingPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="cloud-upload-outline" label={t("common.pendingSync")} />;
}

/** Shows while a change to the record has not reached the server. */
export function PendingMark({ id }: { id: Id }): ReactElement | null {
  return useBook((book) => book.unsentIds.has(id)) ? <PendingPill /> : null;
}
