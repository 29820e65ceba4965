import type { IconName } from "@/components/ui";
import type { shell } from "@/lib/i18n/messages";
import { mayOpen, pathOf } from "@/lib/navigation";
import type { Member } from "@/shared/records";

export interface MenuItem {
  name: keyof typeof shell.menu;
  path: string;
  icon: IconName;
  cashOnly?: boolean;
}

const MENU: MenuItem[][] = [
  [
    { name: "home", path: "/home", icon: "home-outline" },
    { name: "route", path: "/route", icon: "walk-outline" },
    { name: "clients", path: "/clients", icon: "people-outline" },
    { name: "loans", path: "/loans", icon: "document-text-outline" },
    { name: "simulator", path: "/simulator", icon: "calculator-outline" },
    { name: "cash", path: "/cash", icon: "wallet-outline", cashOnly: true },
    { name: "inbox", path: "/inbox", icon: "notifications-outline" },
    { name: "decisions", path: "/decisions", icon: "checkmark-done-outline" },
  ],
  [
    { name: "cashBook", path: "/cash-book", icon: "book-outline", cashOnly: true },
    { name: "reports", path: "/reports", icon: "bar-chart-outline" },
    { name: "activity", path: "/activity", icon: "time-outline" },
  ],
  [
    { name: "team", path: "/team", icon: "map-outline" },
    { name: "calendar", path: "/calendar", icon: "calendar-outline" },
    { name: "import", path: "/import", icon: "download-outline" },
    { name: "sync", path: "/sync-status", icon: "sync-outline" },
    { name: "settings", path: "/settings", icon: "settings-outline" },
  ],
];

/** Who sees a row follows from its route's group, so the menu and the guard cannot disagree. */
export function menuFor(member: Member, tracksCash: boolean, routeNames: string[]): MenuItem[][] {
  const allowed = new Set(routeNames.filter((name) => mayOpen(member, name)).map(pathOf));
  const shows = (item: MenuItem): boolean => allowed.has(item.path) && (tracksCash || !item.cashOnly);
  return MENU.map((group) => group.filter(shows)).filter((group) => group.length > 0);
}
