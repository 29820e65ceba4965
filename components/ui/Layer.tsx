import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export interface LayerProps {
  label: string;
  /** It lies over another layer. */
  nested: boolean;
  /** Another layer lies over it. */
  covered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Draws over the whole window. */
export function Layer({ label, nested, onClose, children }: LayerProps): ReactElement {
  // When two of its modals close together, iOS dismisses only the upper one, and the other blocks every touch.
  if (nested && Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
