import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, space, tones, TOUCH, type Tone } from "@/constants/theme";
import { useElapsed } from "@/hooks/useElapsed";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { tapFeedback } from "@/lib/device/haptics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TEXT_COLORS = { primary: colors.onInk, secondary: colors.ink, ghost: colors.ink, danger: tones.danger.color };
type Variant = keyof typeof TEXT_COLORS;

export interface Action {
  label: string;
  /** While a promise that it returns is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: Variant;
  small?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const SPINNER_DELAY_MS = 200;

/** Most work is over before it would show, and drawing it would only slow that work. */
function LateSpinner({ color, meanwhile }: { color: string; meanwhile: ReactNode }): ReactNode {
  return useElapsed(SPINNER_DELAY_MS) ? <ActivityIndicator aria-hidden color={color} /> : meanwhile;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  small,
  grow,
  busy,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { run, running } = useOneAtATime();
  const waiting = busy || running;
  const color = TEXT_COLORS[variant];
  const sign = icon && <Icon name={icon} size={small ? 17 : 20} color={color} />;

  function press(): void {
    if (busy) return;
    tapFeedback();
    void run(onPress);
  }

  return (
    <Touchable
      onPress={press}
      disabled={disabled}
      aria-busy={waiting}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant], small && styles.small, grow && styles.grow, style]}
    >
      {waiting ? <LateSpinner color={color} meanwhile={sign} /> : sign}
      <Text variant={small ? "strong" : "title"} align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  variant?: Variant;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.square, styles[variant]]}
    >
      <Icon name={icon} size={21} color={tone ? tones[tone].color : TEXT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  small: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 12,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  square: { width: TOUCH, height: TOUCH, borderRadius: 12, alignItems: "center", justifyContent: "center" },
  primary: { backgroundColor: colors.ink, borderColor: colors.ink },
  secondary: { backgroundColor: colors.inset, borderColor: colors.border },
  ghost: { borderColor: "transparent" },
  danger: { backgroundColor: tones.danger.tint, borderColor: tones.danger.tint },
});
