import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WelcomePage } from "@/components/auth/WelcomePage";
import { Button, EmptyState, LoadingState, Notice, Text } from "@/components/ui";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";

export function OpeningScreen(): ReactElement {
  return (
    <WelcomePage>
      <LoadingState />
    </WelcomePage>
  );
}

export function CopyingScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, copied, syncNow } = useSyncStatus();
  const signOut = useSession((session) => session.signOut);
  return (
    <WelcomePage>
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {t("shell.copying.title")}
      </Text>
      <Text tone="muted" align="center">
        {t("shell.copying.message")}
      </Text>
      {state === "offline" || state === "failing" ? (
        <Notice
          tone="warning"
          message={t("shell.copying.stalled")}
          action={{ label: t("common.retry"), onPress: syncNow }}
        />
      ) : (
        <LoadingState message={copied ? t("shell.copying.progress", { count: copied }) : undefined} />
      )}
      <Button small variant="ghost" label={t("shell.signOut")} onPress={signOut} />
    </WelcomePage>
  );
}

export function OtherTabScreen(): ReactElement {
  const { t } = useTranslation();
  const takeOver = useSession((session) => session.takeOver);
  return (
    <WelcomePage>
      <EmptyState
        icon="browsers-outline"
        title={t("shell.otherTab.title")}
        message={t("shell.otherTab.message")}
        action={{ label: t("shell.otherTab.action"), onPress: takeOver }}
      />
    </WelcomePage>
  );
}

export function StoreFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const { failure, retry } = useSession(({ failure, retry }) => ({ failure, retry }));
  const message = failure === "newerFormat" ? t("shell.storeFailure.newerFormat") : t("shell.storeFailure.unreadable");
  return (
    <WelcomePage>
      <EmptyState
        icon="lock-closed-outline"
        tone="danger"
        title={t("shell.storeFailure.title")}
        message={message}
        action={{ label: t("common.retry"), onPress: retry }}
      />
      <Text variant="small" align="center">
        {t("shell.storeFailure.elsewhere")}
      </Text>
    </WelcomePage>
  );
}
