import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { DayRoute } from "@/hooks/useDayRoute";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { nextDueDay, type Stop } from "@/lib/route";
import { awaitsReturn } from "@/lib/route/visit";

export type RouteTab = "toVisit" | "done";

export function EmptyRoute({ route }: { route: DayRoute }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasNoArea = useBook(({ me }) => me.role === "collector" && me.areaIds.length === 0);
  const next = useMemo(() => nextDueDay(route.book, route.today, route), [route]);

  if (hasNoArea) return <EmptyState icon="map" title={t("route.empty.title")} message={t("route.empty.noAreas")} />;
  return (
    <EmptyState
      icon="calendar"
      title={t("route.empty.title")}
      message={next ? t("route.empty.next", { day: format.longDay(next) }) : t("route.empty.noLoans")}
      action={{ label: t("route.empty.clients"), onPress: () => router.push("/clients") }}
    />
  );
}

interface EmptyTabProps {
  tab: RouteTab;
  query: string;
  found: Record<RouteTab, readonly Stop[]>;
}

export function EmptyTab({ tab, query, found }: EmptyTabProps): ReactElement {
  const { t } = useTranslation();
  const tracksCash = useBook((book) => book.business.tracksCash);
  const today = useToday();
  const otherTab = tab === "done" ? "toVisit" : "done";
  const toOtherTab = {
    label: t("route.noMatch.otherTab", { tab: t(`route.tabs.${otherTab}`) }),
    onPress: () => router.setParams({ tab: otherTab }),
  };

  if (query.trim() !== "") {
    const action =
      found[otherTab].length > 0
        ? toOtherTab
        : {
            label: t("route.noMatch.allClients"),
            onPress: () => router.push({ pathname: "/clients", params: { search: query } }),
          };
    return <EmptyState icon="search" title={t("route.noMatch.title")} action={action} />;
  }
  if (tab === "done") {
    return <EmptyState icon="walk" title={t("route.notStarted.title")} message={t("route.notStarted.message")} />;
  }
  const waiting = new Set(found.done.filter((stop) => awaitsReturn(stop, today)).map((stop) => stop.client.name));
  if (waiting.size > 0) {
    return <EmptyState icon="time" title={t("route.goBack")} message={[...waiting].join(", ")} action={toOtherTab} />;
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title={t("route.finished.title")}
      message={t("route.finished.message")}
      action={tracksCash ? { label: t("route.finished.closeCash"), onPress: () => router.push("/cash") } : undefined}
    />
  );
}
