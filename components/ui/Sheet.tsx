import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space, widths } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";
import { askToDiscard } from "@/lib/overlays";
import { IconButton } from "./Button";
import { Dialog } from "./Dialog";
import { AboveKeyboard, FormScroll } from "./Keyboard";
import { Column, Row } from "./Layout";
import { SlideIn } from "./SlideIn";
import { Text } from "./Text";

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Closing asks first, because typed text would be lost. */
  dirty?: boolean;
  scroll?: boolean;
  children?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, subtitle, footer, dirty, scroll = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const close = (): void => (dirty ? askToDiscard(onClose) : onClose());

  return (
    <Dialog label={title} onClose={close}>
      <AboveKeyboard style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.md }]}>
        <SlideIn
          from="bottom"
          onAccessibilityEscape={close}
          style={[styles.sheet, wide && styles.floating, { paddingBottom: insets.bottom }]}
        >
          <View style={[styles.handle, wide && styles.hidden]} />
          <Row style={styles.header}>
            <Column grow gap={2}>
              <Text variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={1.2}>
                {title}
              </Text>
              {subtitle ? (
                <Text tone="muted" maxFontSizeMultiplier={1.2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label={t("common.close")} onPress={close} />
          </Row>
          {scroll ? (
            <FormScroll
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.shrink}
              contentContainerStyle={styles.body}
            >
              {children}
            </FormScroll>
          ) : (
            <View style={[styles.shrink, styles.body]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </AboveKeyboard>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  centred: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: widths.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: radius.sheet, marginTop: space.md, marginBottom: space.xl },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  hidden: { opacity: 0 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  shrink: { flexGrow: 0, flexShrink: 1 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
