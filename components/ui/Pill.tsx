import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space, tones, type Tone } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "muted", icon }: PillProps): ReactElement {
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="strong" tone={tone} style={styles.text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CountBadge({ count, tone = "danger" }: { count: number; tone?: Tone }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].color }]}>
      <Text variant="strong" style={[styles.text, { color: colors.onInk }]}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its text in a column, and centred in a row.
  hug: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: 12,
  },
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { fontSize: 12 },
});
