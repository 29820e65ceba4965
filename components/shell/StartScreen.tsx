import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";

/** A redirect that also drops the screens underneath, which belonged to another user or role. */
export function StartOver({ at }: { at: "/sign-in" | "/setup" | "/home" }): null {
  useFocusEffect(
    useCallback(() => {
      if (router.canDismiss()) router.dismissAll();
      router.replace(at);
    }, [at]),
  );
  return null;
}

export function StartScreen(): ReactElement {
  return <StartOver at="/home" />;
}
