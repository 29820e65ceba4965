import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useAttempt } from "@/hooks/useAttempt";
import { useBook } from "@/hooks/useBook";
import { useBookStore } from "@/hooks/useBookStore";
import { forgetUnfinished, unfinishedImportOf } from "@/lib/import/saveImport";

export function UnfinishedImport(): ReactElement | null {
  const { t } = useTranslation();
  const store = useBookStore();
  const { attempt, error } = useAttempt();
  const name = useBook((book) => unfinishedImportOf(book)?.fileName);
  if (name === undefined) return null;
  return (
    <Notice
      tone="warning"
      title={t("importer.past.short", { name })}
      message={error ?? t("importer.past.shortHint")}
      action={{ label: t("common.close"), onPress: () => attempt(() => forgetUnfinished(store)) }}
    />
  );
}
