import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import type { PreviewRow } from "@/lib/import/preview";
import { rowsOf, type RowProblem } from "@/lib/import/problems";
import { wordRows } from "@/lib/import/wording";

export function PreviewNotices({ fresh, problems }: { fresh: PreviewRow[]; problems: RowProblem[] }): ReactElement {
  const { t } = useTranslation();
  const repeats = fresh.filter((row) => row.loan?.sameAsRow).map((row) => row.number);
  const besideOthers = fresh.filter((row) => row.besideAnother).map((row) => row.number);
  return (
    <>
      {problems.length > 0 && (
        <Notice
          tone="danger"
          title={t("importer.preview.problems", { count: rowsOf(problems).length })}
          message={t("importer.preview.problemsHint")}
        />
      )}
      {repeats.length > 0 && (
        <Notice tone="warning" message={t("importer.preview.repeats", { rows: wordRows(repeats, t) })} />
      )}
      {besideOthers.length > 0 && (
        <Notice tone="warning" message={t("importer.preview.besideOthers", { rows: wordRows(besideOthers, t) })} />
      )}
      {problems.length + fresh.length === 0 && <Notice tone="success" message={t("importer.preview.nothingNew")} />}
    </>
  );
}
