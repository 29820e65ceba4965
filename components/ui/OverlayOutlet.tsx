import { createContext, useContext, useEffect, useId, type ReactElement, type ReactNode } from "react";
import { addOutlet, useOverlays } from "@/lib/overlays";

/** What may appear over any screen or sheet: a toast, the discard question, the upgrade offer. */
export const OverlayContext = createContext<ReactNode>(null);

/** iOS shows a modal only from inside the one on top, so the app and each sheet have an outlet, and the newest is used. */
export function OverlayOutlet({ base = false }: { base?: boolean }): ReactElement | null {
  const overlays = useContext(OverlayContext);
  const id = useId();
  const stacks = overlays !== null && !base;
  useEffect(() => (stacks ? addOutlet(id) : undefined), [stacks, id]);
  const onTop = useOverlays(({ outlets }) => (base ? outlets.length === 0 : outlets.at(-1) === id));
  return onTop ? <OverlayContext value={null}>{overlays}</OverlayContext> : null;
}
