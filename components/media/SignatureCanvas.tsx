import { useRef, type ReactElement } from "react";
import SignatureView, { type SignatureViewRef } from "react-native-signature-canvas";
import { colors } from "@/constants/theme";

export interface SignatureCanvasProps {
  /** After each stroke, with all that is drawn as a PNG data URI. */
  onDrawn(drawing: string): void;
}

/** Leaves only the canvas of the library's page: the frame and the buttons are the app's own. */
const BARE_PAGE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer { display: none; }`;

export function SignatureCanvas({ onDrawn }: SignatureCanvasProps): ReactElement {
  const view = useRef<SignatureViewRef>(null);
  return (
    <SignatureView
      ref={view}
      webStyle={BARE_PAGE}
      penColor={colors.ink}
      minWidth={1.2}
      // Keeps Android from scrolling the sheet under a stroke.
      nestedScrollEnabled
      onEnd={() => view.current?.readSignature()}
      onOK={onDrawn}
    />
  );
}
