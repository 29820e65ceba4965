import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/constants/theme";
import { Text } from "./Text";

const PARTICLE = /^(d[aeo]s?|del|l[ao]s?|[ey])$/;

export function Avatar({ name, size = 42 }: { name: string; size?: number }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/)
    .filter((word) => !PARTICLE.test(word))
    .slice(0, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant="title" allowFontScaling={false} style={{ fontSize: size * 0.36 }}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    alignItems: "center",
    justifyContent: "center",
  },
});
