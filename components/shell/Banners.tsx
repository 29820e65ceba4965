import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClockWarning } from "@/components/sync/ClockWarning";
import { Notice, toast } from "@/components/ui";
import { space } from "@/constants/theme";
import { useRemoteConfig } from "@/hooks/useRemoteConfig";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { loadNewVersion } from "@/lib/device/updates";

/** The most pressing thing that stands in the way of work. One at a time leaves room for the screen. */
export function Banner(): ReactElement | null {
  const { t } = useTranslation();
  const { maintenance, updateRequired, message } = useRemoteConfig();
  const { state } = useSyncStatus();

  if (maintenance) {
    return (
      <Notice
        tone="warning"
        icon="construct"
        title={t("shell.maintenance.title")}
        message={message || t("shell.maintenance.message")}
      />
    );
  }
  if (updateRequired) {
    const update = (): unknown => loadNewVersion?.().catch(() => toast(t("apiError.offline"), "danger"));
    const advice = loadNewVersion ? t("shell.update.inBrowser") : t("shell.update.inStore");
    return (
      <Notice
        icon="arrow-up-circle"
        title={t("shell.update.title")}
        message={`${advice} ${message}`.trim()}
        action={loadNewVersion && { label: t("shell.update.action"), onPress: update }}
      />
    );
  }
  if (state === "storageFull") return <Notice tone="danger" message={t("shell.storageFull")} />;
  return <ClockWarning />;
}

export function Banners(): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <View style={styles.banners}>
      <Banner />
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  // The gap before the empty view exists only while a banner shows.
  banners: { paddingHorizontal: space.lg, gap: space.sm },
});
