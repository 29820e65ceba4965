import { useEffect, useState, type ReactElement } from "react";
import { Animated, Easing, Platform, type ViewProps } from "react-native";

// A browser would run it on the thread that is busy drawing what slides.
const DISTANCE = Platform.OS === "web" ? 0 : 48;

export function SlideIn({ from, style, ...props }: ViewProps & { from: "left" | "bottom" }): ReactElement {
  const [offset] = useState(() => new Animated.Value(from === "left" ? -DISTANCE : DISTANCE));
  useEffect(() => {
    if (DISTANCE > 0)
      Animated.timing(offset, {
        toValue: 0,
        duration: 140,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
  }, [offset]);
  return (
    <Animated.View
      {...props}
      style={[style, { transform: [from === "left" ? { translateX: offset } : { translateY: offset }] }]}
    />
  );
}
