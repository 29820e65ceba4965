import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

const takers: ((event: PopStateEvent) => void)[] = [];

// Added on import, so that it runs before the router's listener, which leaves the screen without asking it.
window.addEventListener("popstate", (event) => takers.at(-1)?.(event));

/** While active, the browser's Back calls `onBack` and leaves the page where it is. The newest caller wins. */
export function useBrowserBack(active: boolean, onBack: () => void): void {
  const pathname = usePathname();
  const onPopState = useEffectEvent((event: PopStateEvent) => {
    const isCatchingUp = location.pathname === pathname;
    if (isCatchingUp) return;
    event.stopImmediatePropagation();
    history.forward();
    onBack();
  });

  useEffect(() => {
    if (!active) return;
    const taker = (event: PopStateEvent): void => onPopState(event);
    takers.push(taker);
    return () => void takers.splice(takers.indexOf(taker), 1);
  }, [active]);
}
