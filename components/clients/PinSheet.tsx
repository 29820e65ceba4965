import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, Notice, toast } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import { currentPosition } from "@/lib/device/location";
import type { Client } from "@/shared/records";

export function PinSheet({ client, onClose }: { client: Client; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { save, error } = useSave();
  const [unavailable, setUnavailable] = useState(false);

  async function pin(): Promise<void> {
    const position = await currentPosition();
    setUnavailable(!position);
    if (!position || !(await save({ name: "client.pin", body: { id: client.id, ...position } }))) return;
    onClose();
    toast(t("clients.pin.done"));
  }

  return (
    <ConfirmSheet
      visible
      title={t("clients.pin.action")}
      message={t("clients.pin.explain", { name: client.name })}
      confirmLabel={t("clients.pin.confirm")}
      error={unavailable ? t("clients.pin.unavailable") : error}
      onConfirm={pin}
      onClose={onClose}
    >
      {client.lat !== undefined && <Notice tone="warning" message={t("clients.pin.replaces")} />}
    </ConfirmSheet>
  );
}
