import { useEffect, useRef, type CSSProperties, type ReactElement, type ReactNode } from "react";
import type { ScenesProps } from "./Scenes";

/**
 * The navigator's own web view hides covered screens with `display: none`. A list there would measure its rows as
 * empty, lose its place and draw all of them, so here a covered screen is invisible but keeps its size.
 */
export function Scenes({ state, descriptors }: ScenesProps): ReactNode {
  return state.routes.map(({ key }, index) => (
    <Scene key={key} inFront={index === state.index}>
      {descriptors[key].render()}
    </Scene>
  ));
}

function Scene({ inFront, children }: { inFront: boolean; children: ReactNode }): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  // So that Tab and a screen reader go on from the new screen, and not from the rest of the drawer.
  useEffect(() => {
    const focused = document.activeElement;
    if (!inFront || element.current?.contains(focused) || focused?.closest("[aria-modal]")) return;
    element.current?.focus({ preventScroll: true });
  }, [inFront]);

  return (
    <div ref={element} tabIndex={-1} style={inFront ? scene : covered}>
      {children}
    </div>
  );
}

const scene: CSSProperties = { position: "absolute", inset: 0, display: "flex", flexDirection: "column", outline: 0 };
const covered: CSSProperties = { ...scene, visibility: "hidden" };
