import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lastSyncText } from "@/components/sync/lastSyncText";
import { Button, Card, Column, ConfirmSheet, ListRow, Notice, Text } from "@/components/ui";
import { useApi } from "@/hooks/useApi";
import { useAttempt } from "@/hooks/useAttempt";
import { useFormat } from "@/hooks/useFormat";
import { useTeamDevices } from "@/hooks/useTeamDevices";
import { errorText } from "@/lib/i18n/errorText";
import type { Id } from "@/shared/primitives";
import type { TeamDevice } from "@/shared/protocol";

/** Every sign-out leaves a phone behind in the list, and only the latest few are of any interest. */
const SIGNED_OUT_SHOWN = 3;

export function MemberPhones({ memberId }: { memberId: Id }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const { attempt, error } = useAttempt();
  const devices = useTeamDevices();
  const [ending, setEnding] = useState<TeamDevice>();
  const phones = devices.data
    ?.filter((device) => device.memberId === memberId)
    .filter((phone, index) => phone.signedIn || index < SIGNED_OUT_SHOWN);
  const nameOf = (phone: TeamDevice): string => phone.label || t("team.phone.unnamed");

  async function endSession(phone: TeamDevice): Promise<void> {
    await api.endDevice(phone.id);
    await devices.refetch();
    setEnding(undefined);
  }

  function renderPhone(phone: TeamDevice): ReactElement {
    const lines = [
      lastSyncText(phone.lastSyncAt, t, format),
      t("team.phone.receipts", { prefix: phone.receiptPrefix }) +
        (phone.signedIn ? "" : ` · ${t("team.phone.signedOut")}`),
    ];
    const end = (
      <Button
        small
        grow
        variant="secondary"
        label={t("team.phone.end")}
        accessibilityLabel={`${t("team.phone.end")}: ${nameOf(phone)}, ${phone.receiptPrefix}`}
        onPress={() => setEnding(phone)}
      />
    );
    return (
      <Card key={phone.id} white actions={phone.signedIn && end}>
        <ListRow
          icon="phone-portrait-outline"
          tone={phone.signedIn ? "success" : "muted"}
          title={nameOf(phone)}
          subtitle={lines.join("\n")}
        />
      </Card>
    );
  }

  return (
    <Column>
      <Text variant="label">{t("team.phone.title")}</Text>
      {devices.error && (
        <Notice
          tone="warning"
          message={errorText(devices.error, t)}
          action={{ label: t("common.retry"), onPress: () => devices.refetch() }}
        />
      )}
      {devices.isPending && <Text variant="small">{t("common.loading")}</Text>}
      {phones?.length === 0 && <Text variant="small">{t("team.phone.none")}</Text>}
      {phones?.map(renderPhone)}
      {ending && (
        <ConfirmSheet
          visible
          danger
          title={t("team.phone.endTitle", { phone: nameOf(ending) })}
          message={t("team.phone.endMessage")}
          confirmLabel={t("team.phone.end")}
          error={error}
          onConfirm={() => attempt(() => endSession(ending))}
          onClose={() => setEnding(undefined)}
        />
      )}
    </Column>
  );
}
