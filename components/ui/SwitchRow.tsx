import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH } from "@/constants/theme";
import { tapFeedback } from "@/lib/device/haptics";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which a thumb cannot miss. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  function toggle(): void {
    tapFeedback();
    onChange(!value);
  }
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <Column grow gap={2}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.md },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.ink, alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.white },
});
