import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { addUnsavedForm, askToDiscard } from "@/lib/overlays";
import { useBrowserBack } from "./useBrowserBack";
import { useGoBack } from "./useGoBack";

/** Asks before a screen with typed text is left. Call the result after saving, to leave with no question. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useBrowserBack(useIsFocused() && dirty, useGoBack());
  usePreventRemove(dirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (allowed.current) leave();
    else askToDiscard(leave);
  });

  useEffect(() => (dirty ? addUnsavedForm() : undefined), [dirty]);

  useEffect(() => {
    if (!dirty) return;
    allowed.current = false;
    if (Platform.OS !== "web") return;
    const askBeforeClosingTab = (event: BeforeUnloadEvent): void => {
      if (!allowed.current) event.preventDefault();
    };
    window.addEventListener("beforeunload", askBeforeClosingTab);
    return () => window.removeEventListener("beforeunload", askBeforeClosingTab);
  }, [dirty]);

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
