import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useOpenBook } from "@/hooks/useOpenBook";
import { useSession } from "@/hooks/useSession";
import { mayOpen, pathOf } from "@/lib/navigation";
import { CrashBoundary } from "./CrashBoundary";
import { CopyingScreen, OpeningScreen, OtherTabScreen, StoreFailureScreen } from "./SessionScreens";
import { StartOver } from "./StartScreen";

/** Shows a route only to those it is for. While the book cannot be shown, the address is kept for when it can. */
export function RouteGuard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { phase, businessId } = useSession(({ phase, businessId }) => ({ phase, businessId }));
  const me = useOpenBook("me");
  const path = pathOf(name);

  // The drawer puts Home under each section for Back's sake. It costs nothing until someone goes there.
  const focused = useIsFocused();
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);
  if (!visited) return null;

  switch (phase) {
    case "starting":
      return focused && <OpeningScreen />;
    case "copying":
      return focused && <CopyingScreen />;
    case "otherTab":
      return focused && <OtherTabScreen />;
    case "failed":
      return focused && <StoreFailureScreen />;
    case "signedOut":
      return path === "/sign-in" ? children : <StartOver at="/sign-in" />;
    case "noBusiness":
      return path === "/setup" ? children : <StartOver at="/setup" />;
    case "ready":
      if (!me || name.startsWith("(public)") || !mayOpen(me, name)) return <StartOver at="/home" />;
      return <CrashBoundary key={businessId}>{children}</CrashBoundary>;
  }
}
