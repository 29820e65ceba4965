import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

const takers: ((event: PopStateEvent) => void)[] = [];

/** How far the last move through history went. A browser that cannot tell is taken to have gone one back. */
let steps = -1;
window.navigation?.addEventListener("currententrychange", ({ navigationType, from }) => {
  const { currentEntry } = window.navigation;
  if (navigationType === "traverse" && currentEntry) steps = currentEntry.index - from.index;
});

// Added on import, so that it runs before the router's listener, which leaves the screen without asking it.
window.addEventListener("popstate", (event) => takers.at(-1)?.(event));

/** While active, Back and Forward leave the page where it is, and Back calls `onBack`. The newest caller wins. */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  const pathname = usePathname();
  const onPopState = useEffectEvent((event: PopStateEvent) => {
    const isCatchingUp = location.pathname === pathname;
    if (isCatchingUp) return;
    event.stopImmediatePropagation();
    history.go(-steps);
    if (steps < 0) onBack();
  });

  useEffect(() => {
    if (!active) return;
    const taker = (event: PopStateEvent): void => onPopState(event);
    takers.push(taker);
    return () => void takers.splice(takers.indexOf(taker), 1);
  }, [active]);
}
