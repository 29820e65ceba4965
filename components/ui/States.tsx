import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space, type Tone } from "@/constants/theme";
import { Button, type Action } from "./Button";
import { IconTile, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.ink} />
      <Text tone="muted" align="center">
        {message ?? t("common.loading")}
      </Text>
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("ui.couldNotLoad")}
      message={message ?? t("failure.unknown")}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: "center",
    alignItems: "center",
    width: "100%",
    maxWidth: 420,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 32,
  },
  actions: { maxWidth: "100%", gap: space.sm, marginTop: space.xs },
});
