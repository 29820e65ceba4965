import { router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { space, tones, TOUCH, type Tone } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { useWide } from "@/hooks/useWide";

/** Says nothing while all is well. */
export function SyncBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { state, pending } = useSyncStatus();
  const rejected = useBook((book) => book.rejected.filter((change) => !change.held).length);
  const offline = state === "offline";

  if (!useIsFocused()) return null;
  if (pending > 0)
    return (
      <Badge
        tone="warning"
        icon={offline ? "cloud-offline" : "cloud-upload"}
        count={pending}
        label={t("common.pendingSync")}
      />
    );
  if (rejected > 0)
    return (
      <Badge tone="danger" icon="alert-circle" count={rejected} label={t("shell.rejected", { count: rejected })} />
    );
  if (state === "failing") return <Badge tone="warning" icon="warning" label={t("shell.notSyncing")} />;
  return offline ? <Badge tone="muted" icon="cloud-offline" label={t("shell.offline")} /> : null;
}

function Badge({
  tone,
  icon,
  count,
  label,
}: {
  tone: Tone;
  icon: IconName;
  count?: number;
  label: string;
}): ReactElement {
  const text = { variant: "strong", tone, maxFontSizeMultiplier: 1.2, style: styles.text } as const;
  return (
    <Touchable
      onPress={() => router.navigate("/sync-status")}
      style={[styles.badge, useWide() && styles.inline, { backgroundColor: tones[tone].tint }]}
    >
      <Text {...text}>
        <Icon name={icon} tone={tone} size={13} /> {count}
      </Text>
      <Text {...text}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: 12,
  },
  inline: { flexDirection: "row", gap: space.xs, paddingHorizontal: space.md },
  text: { fontSize: 12 },
});
