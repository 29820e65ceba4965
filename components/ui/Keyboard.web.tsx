import { useRef, type ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// A browser resizes the page for its keyboard by itself.
export { Fragment as KeyboardProvider } from "react";
export { View as AboveKeyboard } from "react-native";

/** Keeps the field in use in view when the keyboard or a growing footer takes room from the form. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const height = useRef(0);
  return (
    <ScrollView
      {...props}
      onLayout={({ nativeEvent: { layout } }) => {
        const shrank = layout.height < height.current;
        height.current = layout.height;
        if (shrank) document.querySelector("input:focus, textarea:focus")?.scrollIntoView({ block: "nearest" });
      }}
    />
  );
}
