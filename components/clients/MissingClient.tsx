import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";

export function MissingClient(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("terms.client")} back="/clients">
      <EmptyState
        icon="person-remove"
        title={t("clients.gone.title")}
        message={t("clients.gone.message")}
        action={{ label: t("clients.gone.action"), onPress: () => router.dismissTo("/clients") }}
      />
    </Screen>
  );
}
