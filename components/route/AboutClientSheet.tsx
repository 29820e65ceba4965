import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactButtons } from "@/components/clients/ContactButtons";
import { PinButton } from "@/components/clients/PinButton";
import { Button, Column, Notice, Sheet } from "@/components/ui";
import type { Client } from "@/shared/records";

/** What a collector wants at the door besides money, without leaving the route. */
export function AboutClientSheet({ client, onClose }: { client: Client; onClose(): void }): ReactElement {
  const { t } = useTranslation();

  function openPage(): void {
    onClose();
    router.push(`/clients/${client.id}`);
  }

  return (
    <Sheet visible title={client.name} subtitle={client.addressText} onClose={onClose}>
      {client.notes ? <Notice tone="muted" icon="document-text-outline" message={client.notes} /> : null}
      <Column>
        <ContactButtons client={client} />
        <PinButton client={client} onPinned={onClose} />
        <Button small variant="secondary" icon="person-outline" label={t("route.stop.openClient")} onPress={openPage} />
      </Column>
    </Sheet>
  );
}
