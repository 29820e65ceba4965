import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { LayerProps } from "./Layer";

/** A browser must be told to hide a covered layer from screen readers. */
export function Layer({ label, covered, onClose, children }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
