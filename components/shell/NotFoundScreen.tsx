import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="Ronda">
      <EmptyState
        icon="compass-outline"
        title={t("shell.notFound.title")}
        message={t("shell.notFound.message")}
        action={{ label: t("shell.goHome"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
