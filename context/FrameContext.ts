import { createContext, type ReactNode } from "react";

/** What the shell adds to every screen's header. */
export interface Frame {
  /** Absent while the drawer stays open, and before sign-in. */
  openMenu?: () => void;
  badge?: ReactNode;
  banners?: ReactNode;
}

export const FrameContext = createContext<Frame>({});
