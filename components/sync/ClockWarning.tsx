import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import type { Translate } from "@/lib/i18n";

function wordGap(milliseconds: number, t: Translate): string {
  const hours = milliseconds / 3_600_000;
  if (hours < 2) return t("sync.clock.minutes", { number: Math.round(hours * 60) });
  if (hours < 48) return t("sync.clock.hours", { number: Math.round(hours) });
  return t("sync.clock.days", { number: Math.round(hours / 24) });
}

export function ClockWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { clockWrong, clockSkewMs } = useSyncStatus();
  if (!clockWrong) return null;
  const gap = wordGap(Math.abs(clockSkewMs), t);
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t("sync.clock.title")}
      message={clockSkewMs > 0 ? t("sync.clock.ahead", { gap }) : t("sync.clock.behind", { gap })}
    />
  );
}
