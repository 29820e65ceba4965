import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { routeSheetPdf } from "@/lib/documents/reports";
import type { Id } from "@/shared/primitives";
import { ExportButton, type ButtonLook } from "./ExportButton";

export function RouteSheetButton({ collectorId, ...look }: { collectorId?: Id } & ButtonLook): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportButton
      {...look}
      name={`route ${collectorId}`}
      icon="print-outline"
      label={t("reports.routeSheet.title")}
      make={(job) => routeSheetPdf(job, collectorId)}
    />
  );
}
