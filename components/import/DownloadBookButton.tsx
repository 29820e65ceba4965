import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ErrorNotice, Text } from "@/components/ui";
import { useApi } from "@/hooks/useApi";
import { useAttempt } from "@/hooks/useAttempt";
import { useBook } from "@/hooks/useBook";
import { useStillSignedIn } from "@/hooks/useStillSignedIn";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { useToday } from "@/hooks/useToday";
import { deliverFile } from "@/lib/device/files";
import { can } from "@/shared/permissions";

/** Shows nothing to anyone but an Owner. */
export function DownloadBookButton(): ReactElement | null {
  const { t } = useTranslation();
  const api = useApi();
  const today = useToday();
  const { syncNow } = useSyncStatus();
  const stillSignedIn = useStillSignedIn();
  const allowed = useBook((book) => can(book.me, "manage"));
  const { attempt, error } = useAttempt();
  if (!allowed) return null;

  async function download(): Promise<void> {
    // The server writes the file, so this device's own changes must reach it first.
    await syncNow();
    const parts = [await api.exportBook()];
    if (stillSignedIn()) await deliverFile({ name: `ronda-${today}.json`, type: "application/json", parts });
  }

  return (
    <Column>
      <Button
        label={t("importer.download")}
        icon="download-outline"
        variant="secondary"
        onPress={() => attempt(download)}
      />
      <Text variant="small">{t("importer.downloadHint")}</Text>
      <ErrorNotice message={error} />
    </Column>
  );
}
