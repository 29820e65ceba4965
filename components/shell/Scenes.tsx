import type { ReactNode } from "react";

export interface ScenesProps {
  state: { index: number; routes: { key: string }[] };
  descriptors: Record<string, { render(): ReactNode }>;
  /** The stack as the navigator draws it. */
  children: ReactNode;
}

export function Scenes({ children }: ScenesProps): ReactNode {
  return children;
}
