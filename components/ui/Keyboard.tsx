import { useRef, type ReactElement, type RefObject } from "react";
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View, type ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** For a field's hint or error. */
const ROOM_BELOW_FIELD = 36;

/** Gives up its bottom to the keyboard, so that a footer stays above it. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Keeps the field in use in view while the keyboard takes room from the form. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  function revealField(): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW_FIELD - shown.current.height);
      if (y > shown.current.top) scroll.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      // iOS's number pads have no key that puts them away.
      keyboardDismissMode={Platform.OS === "ios" ? "on-drag" : "none"}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        const shrank = layout.height < shown.current.height;
        shown.current.height = layout.height;
        if (shrank) revealField();
      }}
    />
  );
}
