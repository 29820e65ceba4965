import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlanSection } from "@/components/plan/PlanSection";
import { Column, Columns, Screen, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { APP_VERSION } from "@/lib/device/build";
import { can } from "@/shared/permissions";
import { AccountSection } from "./AccountSection";
import { BusinessSections } from "./BusinessSections";
import { DeviceSection } from "./DeviceSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useBook((book) => can(book.me, "manage"));
  return (
    <Screen title={t("shell.menu.settings")}>
      <Columns>
        <>
          {isOwner && <BusinessSections />}
          <DeviceSection />
        </>
        <>
          <PlanSection />
          <AccountSection />
        </>
      </Columns>
      <Column gap={2}>
        <Text variant="small" align="center">
          {t("settings.onlyOrganises")}
        </Text>
        <Text variant="small" align="center">
          {t("settings.version", { version: APP_VERSION })}
        </Text>
      </Column>
    </Screen>
  );
}
