import { create } from "zustand";
import type { Tone } from "@/constants/theme";

export type UpgradeReason = "clientLimit" | "loanLimit" | "csv" | "receiptTemplate" | "premiumOnly";

interface Overlays {
  /** One for each open sheet, the top one last. */
  outlets: string[];
  toast?: { message: string; tone: Tone };
  /** What to do if the user agrees to lose what they typed. */
  discard?: () => void;
  upgrade?: UpgradeReason;
}

export const useOverlays = create<Overlays>(() => ({ outlets: [] }));

export function addOutlet(id: string): () => void {
  useOverlays.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
  return () => useOverlays.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
}

export function toast(message: string, tone: Tone = "success"): void {
  useOverlays.setState({ toast: { message, tone } });
}

export function askToDiscard(discard: () => void): void {
  useOverlays.setState({ discard });
}

let unsavedForms = 0;

/** Counts a form that holds typed text, until the result is called. */
export function addUnsavedForm(): () => void {
  unsavedForms++;
  return () => void unsavedForms--;
}

/** For what closes every screen without navigating, which gives no form the chance to ask. */
export function askIfUnsaved(proceed: () => void): void {
  if (unsavedForms > 0) askToDiscard(proceed);
  else proceed();
}

export function offerUpgrade(upgrade: UpgradeReason): void {
  useOverlays.setState({ upgrade });
}

export function dismiss(overlay: "toast" | "discard" | "upgrade"): void {
  useOverlays.setState({ [overlay]: undefined });
}
