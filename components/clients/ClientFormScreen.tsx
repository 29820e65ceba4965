import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Screen } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import { ClientForm } from "./ClientForm";
import { MissingClient } from "./MissingClient";

export function ClientFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, areaId } = useLocalSearchParams<{ id?: Id; areaId?: Id }>();
  const client = useBook((book) => (id ? book.clients.get(id) : undefined));
  const allowed = useBook((book) => can(book.me, "lend"));

  if (id && !client) return <MissingClient />;
  if (!allowed) {
    return (
      <Screen title={t("terms.client")} back="/clients" narrow>
        <Notice icon="lock-closed" message={t("clients.form.notAllowed")} />
      </Screen>
    );
  }
  return <ClientForm key={id} client={client} suggestedAreaId={areaId} />;
}
