import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, tones, type Tone } from "@/constants/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 20, tone = "ink", color = tones[tone].color }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function IconTile({
  icon,
  tone = "ink",
  size = 34,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }, size > 48 && styles.large]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, alignItems: "center", justifyContent: "center" },
  large: { borderRadius: radius.card },
});
