import { Component, type ReactNode } from "react";
import { CrashScreen } from "./CrashScreen";

/** Keeps a crash to the screen where it happened: the drawer, the other screens and sync carry on. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? <CrashScreen retry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
