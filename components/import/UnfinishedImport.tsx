import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { shortfallOf } from "@/lib/import/saveImport";

export function UnfinishedImport(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook(({ imports, clients }) => ({ imports, clients }));
  const shortfall = useMemo(() => shortfallOf(book), [book]);
  if (!shortfall) return null;
  const { batch, present } = shortfall;
  return (
    <Notice
      tone="warning"
      title={t("importer.past.short", {
        name: batch.fileName,
        present: format.number(present),
        clients: format.number(batch.clientCount),
      })}
      message={t("importer.past.shortHint")}
    />
  );
}
