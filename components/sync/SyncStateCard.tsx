import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, IconTile, Row, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import type { SyncStatus } from "@/lib/sync/types";
import { lastSyncText } from "./lastSyncText";

const LOOKS: Record<SyncStatus["state"], { icon: IconName; tone: Tone }> = {
  synced: { icon: "cloud-done-outline", tone: "success" },
  syncing: { icon: "sync-outline", tone: "info" },
  offline: { icon: "cloud-offline-outline", tone: "warning" },
  maintenance: { icon: "construct-outline", tone: "warning" },
  failing: { icon: "alert-circle-outline", tone: "warning" },
  storageFull: { icon: "alert-circle-outline", tone: "danger" },
};

export function SyncStateCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, lastSyncAt, syncNow } = useSyncStatus();
  return (
    <Card>
      <Row gap={12}>
        <IconTile {...LOOKS[state]} />
        <Column gap={2} grow>
          <Text variant="heading">{t(`sync.state.${state}`)}</Text>
          <Text variant="small">{lastSyncText(lastSyncAt, t, format)}</Text>
        </Column>
      </Row>
      <Text>{t(`sync.hint.${state}`)}</Text>
      <Button label={t("sync.now")} icon="sync-outline" onPress={() => syncNow()} />
    </Card>
  );
}
