import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, tones, type Tone } from "@/constants/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = "ink" }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.line, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radius.round },
});
