import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import Pad from "signature_pad";
import { colors } from "@/constants/theme";
import type { SignatureCanvasProps } from "./SignatureCanvas";

function fitToScreen(canvas: HTMLCanvasElement, pad: Pad): void {
  const density = Math.max(window.devicePixelRatio, 1);
  canvas.width = canvas.offsetWidth * density;
  canvas.height = canvas.offsetHeight * density;
  canvas.getContext("2d")?.scale(density, density);
  pad.redraw();
}

export function SignatureCanvas({ onDrawn }: SignatureCanvasProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  const handOver = useEffectEvent(onDrawn);

  useEffect(() => {
    const canvas = element.current;
    if (!canvas) return;
    const pad = new Pad(canvas, { penColor: colors.ink, minWidth: 1.2 });
    pad.addEventListener("endStroke", () => handOver(pad.toDataURL()));
    const resizing = new ResizeObserver(() => fitToScreen(canvas, pad));
    resizing.observe(canvas);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={element} style={{ width: "100%", height: "100%", cursor: "crosshair" }} />;
}
