import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useImportRoom } from "@/hooks/useImportRoom";
import { useUpgrade } from "@/hooks/useUpgrade";
import { wordCounts } from "@/lib/import/wording";

export function PlanRoom({ warning }: { warning?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { offer } = useUpgrade();
  const room = useImportRoom();
  if (!room) return null;
  return (
    <Notice
      tone={warning ? "warning" : "info"}
      title={warning ?? t("importer.plan.title")}
      message={t("importer.plan.room", wordCounts(room.clients, room.loans, t))}
      action={{ label: t("importer.plan.upgrade"), onPress: () => offer("premiumOnly") }}
    />
  );
}
