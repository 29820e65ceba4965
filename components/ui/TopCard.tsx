import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space, type Tone } from "@/constants/theme";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Pill, type PillProps } from "./Pill";
import { Text } from "./Text";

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
      <Row wrap align="flex-start">
        <Column gap={2} style={styles.names}>
          <Text variant="heading">{title}</Text>
          {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
        </Column>
        {status && <Pill {...status} />}
      </Row>
      {amounts && <InsetAmounts amounts={amounts} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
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
