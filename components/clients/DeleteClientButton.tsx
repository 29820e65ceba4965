import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, Notice, Sheet, toast } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import type { Client } from "@/shared/records";

export function DeleteClientButton({ client, hasOpenLoan }: { client: Client; hasOpenLoan: boolean }): ReactElement {
  const { t } = useTranslation();
  const { save, error, clearError } = useSave();
  const [asking, setAsking] = useState(false);

  function close(): void {
    setAsking(false);
    clearError();
  }

  async function remove(): Promise<void> {
    if (!(await save({ name: "client.delete", body: { id: client.id } }))) return;
    close();
    router.dismissTo("/clients");
    toast(t("clients.delete.done"));
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("clients.delete.action")}
        onPress={() => setAsking(true)}
      />
      {hasOpenLoan ? (
        <Sheet visible={asking} title={t("clients.delete.action")} subtitle={client.name} onClose={close}>
          <Notice tone="warning" title={t("refusal.clientHasActiveLoan")} message={t("clients.delete.blockedHint")} />
        </Sheet>
      ) : (
        <ConfirmSheet
          visible={asking}
          danger
          title={t("clients.delete.title", { name: client.name })}
          message={t("clients.delete.message")}
          confirmLabel={t("common.delete")}
          error={error}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
