import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, Notice, toast } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import { currentPosition } from "@/lib/device/location";
import type { Client } from "@/shared/records";

export function PinButton({ client, onPinned }: { client: Client; onPinned?(): void }): ReactElement {
  const { t } = useTranslation();
  const { save, error, clearError } = useSave();
  const [asking, setAsking] = useState(false);
  const [unavailable, setUnavailable] = useState(false);

  function ask(): void {
    setUnavailable(false);
    clearError();
    setAsking(true);
  }

  async function pin(): Promise<void> {
    const position = await currentPosition();
    setUnavailable(!position);
    if (!position || !(await save({ name: "client.pin", body: { id: client.id, ...position } }))) return;
    setAsking(false);
    onPinned?.();
    toast(t("clients.pin.done"));
  }

  return (
    <>
      <Button small variant="secondary" icon="location-outline" label={t("clients.pin.action")} onPress={ask} />
      <ConfirmSheet
        visible={asking}
        title={t("clients.pin.action")}
        message={t("clients.pin.explain", { name: client.name })}
        confirmLabel={t("clients.pin.confirm")}
        error={unavailable ? t("clients.pin.unavailable") : error}
        onConfirm={pin}
        onClose={() => setAsking(false)}
      >
        {client.lat !== undefined && <Notice tone="warning" message={t("clients.pin.replaces")} />}
      </ConfirmSheet>
    </>
  );
}
