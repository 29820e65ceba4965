import { CommonActions, type NavigationAction, type NavigationState } from "expo-router/react-navigation";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ReminderScheduler } from "@/components/inbox/ReminderScheduler";
import { PremiumRenewal } from "@/components/plan/PremiumRenewal";
import { Dialog } from "@/components/ui/Dialog";
import { SlideIn } from "@/components/ui/SlideIn";
import { colors, widths } from "@/constants/theme";
import { FrameContext } from "@/context/FrameContext";
import { useSession } from "@/hooks/useSession";
import { useWide } from "@/hooks/useWide";
import { pathOf } from "@/lib/navigation";
import { Banners } from "./Banners";
import { Drawer } from "./Drawer";
import { SyncBadge } from "./SyncBadge";

interface FrameProps {
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

/** What surrounds every screen of an open book: the drawer, the sync badge and the banners. */
export function Frame({ state, dispatch, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const ready = useSession((session) => session.phase === "ready");
  const wide = useWide();
  const { routeNames } = state;
  const currentPath = pathOf(state.routes[state.index].name);
  const [menuOpen, setMenuOpen] = useState(false);
  if (menuOpen && (wide || !ready)) setMenuOpen(false);
  const closeMenu = (): void => setMenuOpen(false);

  const frame = useMemo(
    () =>
      ready ? { openMenu: wide ? undefined : () => setMenuOpen(true), badge: <SyncBadge />, banners: <Banners /> } : {},
    [ready, wide],
  );

  // One action, so that a form with typed text can hold back all of it.
  function openSection(path: string): void {
    closeMenu();
    if (path === currentPath) return;
    const names = [...new Set(["/home", path])].flatMap((wanted) =>
      routeNames.filter((name) => pathOf(name) === wanted),
    );
    const routes = names.map((name) => ({ name, key: `${name}-${Date.now()}` }));
    // The stack keeps its key, or a browser would not count the move in its history.
    dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  const drawer = ready && (
    <Drawer
      routeNames={routeNames}
      currentPath={currentPath}
      onOpen={openSection}
      onClose={wide ? undefined : closeMenu}
    />
  );

  return (
    <View style={styles.frame}>
      {ready && <ReminderScheduler />}
      {ready && <PremiumRenewal />}
      {wide && drawer && <View style={styles.drawer}>{drawer}</View>}
      <View role="main" style={styles.screens}>
        <FrameContext value={frame}>{children}</FrameContext>
      </View>
      {menuOpen && (
        <Dialog label={t("ui.menu")} onClose={closeMenu}>
          <SlideIn from="left" style={styles.drawer}>
            {drawer}
          </SlideIn>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  screens: { flex: 1 },
  drawer: {
    width: widths.drawer,
    height: "100%",
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
});
