import { createContext, useContext, useEffect, useReducer, type ReactElement, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { useBrowserBack } from "@/hooks/useBrowserBack";
import { Backdrop } from "./Backdrop";
import { OverlayOutlet } from "./OverlayOutlet";

const CoverContext = createContext<((change: 1 | -1) => void) | undefined>(undefined);

interface DialogProps {
  label: string;
  /** For a touch outside, Escape and Back. */
  onClose: () => void;
  children: ReactNode;
}

/** The layer under a sheet or the drawer. A browser must be told to hide a covered one from screen readers. */
export function Dialog({ label, onClose, children }: DialogProps): ReactElement {
  const [covers, cover] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const coverOuter = useContext(CoverContext);
  useEffect(() => {
    coverOuter?.(1);
    return () => coverOuter?.(-1);
  }, [coverOuter]);
  useBrowserBack(true, onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      aria-hidden={Platform.OS === "web" && covers > 0}
      onRequestClose={onClose}
    >
      <CoverContext value={cover}>
        <Backdrop onPress={onClose} />
        {children}
        <OverlayOutlet />
      </CoverContext>
    </Modal>
  );
}
