import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui";

export function PendingPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="warning" icon="cloud-upload-outline" label={t("common.pendingSync")} />;
}
