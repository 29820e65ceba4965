import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { UpgradeSheet } from "@/components/plan/UpgradeSheet";
import { ConfirmSheet, Icon, Row, Text, TONE_ICONS } from "@/components/ui";
import { colors, radius, space, tones, widths } from "@/constants/theme";
import { useSession } from "@/hooks/useSession";
import { dismiss, useOverlays } from "@/lib/overlays";

const FOOTER_HEIGHT = 92;
const readingTime = (message: string): number => 2500 + message.length * 50;

export function Overlays(): ReactElement {
  const ready = useSession((session) => session.phase === "ready");
  const upgrade = useOverlays((overlays) => overlays.upgrade);
  return (
    <>
      {ready && upgrade && <UpgradeSheet reason={upgrade} onClose={() => dismiss("upgrade")} />}
      <DiscardQuestion />
      <Toast />
    </>
  );
}

function DiscardQuestion(): ReactElement {
  const { t } = useTranslation();
  const discard = useOverlays((overlays) => overlays.discard);
  return (
    <ConfirmSheet
      danger
      visible={discard !== undefined}
      title={t("ui.discard.title")}
      message={t("ui.discard.message")}
      confirmLabel={t("ui.discard.confirm")}
      cancelLabel={t("ui.discard.keep")}
      onClose={() => dismiss("discard")}
      onConfirm={() => {
        dismiss("discard");
        discard?.();
      }}
    />
  );
}

function Toast(): ReactElement {
  const toast = useOverlays((overlays) => overlays.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismiss("toast"), readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.stage, { bottom: insets.bottom + FOOTER_HEIGHT }]}>
      {toast && (
        <Row style={[styles.toast, toast.tone === "danger" && styles.danger]}>
          <Icon name={TONE_ICONS[toast.tone]} color={colors.onInk} />
          <Text variant="strong" style={styles.text}>
            {toast.message}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "none",
  },
  toast: {
    flexShrink: 1,
    maxWidth: widths.sheet,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.ink,
    boxShadow: "0 4px 16px rgba(17, 17, 17, 0.3)",
  },
  danger: { backgroundColor: tones.danger.color },
  text: { color: colors.onInk },
});
