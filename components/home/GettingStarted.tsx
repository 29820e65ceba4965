import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "@/components/ui";
import { can } from "@/shared/permissions";
import type { Member } from "@/shared/records";

export function NoClients({ me }: { me: Member }): ReactElement {
  const { t } = useTranslation();
  // A collector registers clients only into an area of their own.
  const addsClients = can(me, "manage") || (can(me, "lend") && me.areaIds.length > 0);
  if (!addsClients) {
    const message = can(me, "collect") ? t("home.start.askForArea") : t("home.start.waitForOwner");
    return <EmptyState icon="people-outline" title={t("home.start.noClients")} message={message} />;
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t("home.start.welcome")}
      message={t("home.start.clientHint")}
      action={{ label: t("home.start.client"), icon: "add", onPress: () => router.push("/clients/new") }}
    >
      {can(me, "manage") && (
        <Button
          label={t("home.start.import")}
          icon="document-attach-outline"
          variant="secondary"
          onPress={() => router.navigate("/import")}
        />
      )}
    </EmptyState>
  );
}

export function NoLoans(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t("home.start.noLoans")}
      message={t("home.start.loanHint")}
      action={{ label: t("home.start.seeClients"), onPress: () => router.navigate("/clients") }}
    />
  );
}
