import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "@/components/ui";

export function CrashScreen({ retry }: { retry: () => unknown }): ReactElement {
  const { t } = useTranslation();

  function goHome(): void {
    retry();
    router.replace("/");
  }

  return (
    <Screen title="Ronda">
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
        action={{ label: t("common.retry"), onPress: retry }}
      >
        <Button variant="secondary" label={t("shell.goHome")} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
