import { createContext, useContext, useEffect, useReducer, type ReactElement, type ReactNode } from "react";
import { useBrowserBack } from "@/hooks/useBrowserBack";
import { Backdrop } from "./Backdrop";
import { Layer } from "./Layer";
import { OverlayOutlet } from "./OverlayOutlet";

const CoverContext = createContext<((change: 1 | -1) => void) | undefined>(undefined);

interface DialogProps {
  label: string;
  /** For a touch outside, Escape and Back. */
  onClose: () => void;
  children: ReactNode;
}

/** What a sheet or the drawer is shown in. */
export function Dialog({ label, onClose, children }: DialogProps): ReactElement {
  const [covers, cover] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const coverOuter = useContext(CoverContext);
  useEffect(() => {
    coverOuter?.(1);
    return () => coverOuter?.(-1);
  }, [coverOuter]);
  useBrowserBack(true, onClose);

  return (
    <Layer label={label} nested={coverOuter !== undefined} covered={covers > 0} onClose={onClose}>
      <CoverContext value={cover}>
        <Backdrop onPress={onClose} />
        {children}
        <OverlayOutlet />
      </CoverContext>
    </Layer>
  );
}
