import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, space, tones, type Tone } from "@/constants/theme";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

interface CardProps {
  children?: ReactNode;
  white?: boolean;
  edge?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Kept outside the part that is pressed, so that no control sits inside another. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, white, edge, onPress, accessibilityLabel, actions, style }: CardProps): ReactElement {
  return (
    <View
      style={[
        styles.card,
        white && styles.white,
        edge && { borderLeftWidth: 4, borderLeftColor: tones[edge].color },
        style,
      ]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} aria-label={accessibilityLabel} style={styles.body}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {actions ? (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
  white: { backgroundColor: colors.white },
  body: { flexGrow: 1, padding: 14, gap: space.md, borderRadius: radius.card },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
});
