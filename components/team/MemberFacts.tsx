import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Icon, Row, Text, type IconName } from "@/components/ui";
import { lastSyncText } from "@/components/sync/lastSyncText";
import { useFormat } from "@/hooks/useFormat";
import type { Id } from "@/shared/primitives";
import type { TeamDevice } from "@/shared/protocol";

export function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={15} tone="muted" />
      <Column grow>
        <Text variant="small">{text}</Text>
      </Column>
    </Row>
  );
}

/** Shows nothing until the server has listed the team's phones. */
export function LastSync({ memberId, devices }: { memberId: Id; devices?: TeamDevice[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!devices) return null;
  const latest = devices.find((device) => device.memberId === memberId);
  return <Fact icon="sync-outline" text={lastSyncText(latest?.lastSyncAt, t, format)} />;
}
