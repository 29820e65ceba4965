import type { CSSProperties, ReactNode } from "react";
import type { ScenesProps } from "./Scenes";

/**
 * The navigator's own web view hides covered screens with `display: none`. A list there would measure its rows as
 * empty, lose its place and draw all of them, so here a covered screen is invisible but keeps its size.
 */
export function Scenes({ state, descriptors }: ScenesProps): ReactNode {
  return state.routes.map(({ key }, index) => (
    <div key={key} style={index === state.index ? scene : covered}>
      {descriptors[key].render()}
    </div>
  ));
}

const scene: CSSProperties = { position: "absolute", inset: 0, display: "flex", flexDirection: "column" };
const covered: CSSProperties = { ...scene, visibility: "hidden" };
