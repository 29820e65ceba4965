import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space, type Tone } from "@/constants/theme";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Pill, type PillProps } from "./Pill";
import { Text } from "./Text";
import { textRoom } from "./textWidth";

export interface InsetAmount {
  label: string;
  value: string;
  tone?: Tone;
}

/** Each is at least as wide as its figure, so large ones move to another line rather than clip. */
export function InsetAmounts({ amounts }: { amounts: readonly InsetAmount[] }): ReactElement {
  return (
    <Row wrap align="stretch" gap={6}>
      {amounts.map(({ label, value, tone }) => (
        <View key={label} role="group" aria-label={label} style={styles.inset}>
          <Text variant="small">{label}</Text>
          <Text variant="title" tone={tone} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

interface TopCardProps {
  title: string;
  subtitle?: string;
  status?: PillProps;
  amounts?: readonly InsetAmount[];
  children?: ReactNode;
}

export function TopCard({ title, subtitle, status, amounts, children }: TopCardProps): ReactElement {
  return (
    <Card white>
      <Column gap={space.xs}>
        <Row wrap align="flex-start">
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {status && <Pill {...status} />}
        </Row>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Column>
      {amounts && <InsetAmounts amounts={amounts} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(170) },
  inset: {
    flexGrow: 1,
    minWidth: "26%",
    maxWidth: "100%",
    gap: 2,
    justifyContent: "space-between",
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
  value: { fontSize: 15 },
});
