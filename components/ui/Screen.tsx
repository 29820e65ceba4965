import type { Href } from "expo-router";
import { useContext, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space, widths } from "@/constants/theme";
import { FrameContext } from "@/context/FrameContext";
import { useGoBack } from "@/hooks/useGoBack";
import { IconButton } from "./Button";
import { AboveKeyboard, FormScroll } from "./Keyboard";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { usePullToRefresh } from "./usePullToRefresh";

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows Back in place of the menu. An address says where it leads when the screen was opened by a link. */
  back?: boolean | Href;
  actions?: ReactNode;
  footer?: ReactNode;
  /** False around a List, which scrolls and pads itself. */
  scroll?: boolean;
  narrow?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  scroll = true,
  narrow,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { openMenu, badge, banners } = useContext(FrameContext);
  const insets = useSafeAreaInsets();
  const goBack = useGoBack(typeof back === "boolean" ? undefined : back);
  const refreshControl = usePullToRefresh(onRefresh);
  const page = [styles.page, narrow && styles.narrow];

  return (
    <View
      style={[styles.screen, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <AboveKeyboard style={[styles.fill, { paddingTop: insets.top }]}>
        <Row style={[page, styles.header]}>
          {back ? (
            <IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />
          ) : (
            openMenu && <IconButton icon="menu" label={t("ui.menu")} onPress={openMenu} />
          )}
          <Column grow gap={0} style={(back || openMenu) && styles.titles}>
            <Text
              variant="heading"
              role="heading"
              aria-level={1}
              numberOfLines={title.includes(" ") ? 2 : 1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {badge}
          {actions}
        </Row>
        <View style={page}>{banners}</View>
        {scroll ? (
          <FormScroll
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[page, styles.body]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={[page, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[page, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  page: { width: "100%", maxWidth: widths.page, alignSelf: "center" },
  narrow: { maxWidth: widths.form },
  header: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
  titles: { marginLeft: space.xs },
  body: { padding: space.lg, paddingTop: space.sm, paddingBottom: space.xl, gap: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
