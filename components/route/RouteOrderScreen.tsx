import { lazy, Suspense, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, LoadingState, Screen, Select, Text } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useDayRoute } from "@/hooks/useDayRoute";
import { useGoBack } from "@/hooks/useGoBack";
import { useSave } from "@/hooks/useSave";
import { moveInRoute, reorderDrafts } from "@/lib/route";
import { EmptyRoute } from "./EmptyRoute";
import { NewPlaceSheet } from "./NewPlaceSheet";

const SortableStops = lazy(async () => ({ default: (await import("./gestureViews")).SortableStops }));

/** Rows that can be dragged are all mounted at once, so a long route is shown a part at a time. */
const PART_LENGTH = 30;

export function RouteOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const route = useDayRoute();
  const goBack = useGoBack("/route");
  const { save, error } = useSave();
  const [partStart, setPartStart] = useState(0);
  const [placing, setPlacing] = useState<number>();
  // A dragged row stays where it was dropped, so a failed save has to lay the rows out anew.
  const [failures, setFailures] = useState(0);

  const stops = useMemo(
    () => route.stops.filter((stop, index) => stop.client !== route.stops[index - 1]?.client),
    [route.stops],
  );
  const start = partStart < stops.length ? partStart : 0;
  const part = useMemo(() => stops.slice(start, start + PART_LENGTH), [stops, start]);
  const parts = Array.from({ length: Math.ceil(stops.length / PART_LENGTH) }, (_, index) => index * PART_LENGTH).map(
    (first) => ({
      value: first,
      label: t("route.order.span", { first: first + 1, last: Math.min(first + PART_LENGTH, stops.length) }),
    }),
  );

  async function move(from: number, to: number): Promise<void> {
    const order = moveInRoute(store.book().clients.values(), stops[from].client.id, stops[to].client.id);
    if (order.length > 0 && !(await save(reorderDrafts(order)))) setFailures((count) => count + 1);
  }

  return (
    <Screen
      title={t("route.order.title")}
      back="/route"
      narrow
      scroll={stops.length === 0}
      footer={
        <>
          <ErrorNotice message={error} />
          <Button label={t("common.done")} onPress={goBack} />
        </>
      }
    >
      {stops.length === 0 ? (
        <EmptyRoute route={route} />
      ) : (
        <Suspense fallback={<LoadingState />}>
          <SortableStops
            key={`${start} ${failures}`}
            stops={part}
            start={start}
            total={stops.length}
            onMove={move}
            onPlace={setPlacing}
          >
            <Text variant="small">{t("route.order.hint")}</Text>
            {parts.length > 1 && (
              <Select label={t("route.order.part")} options={parts} value={start} onChange={setPartStart} />
            )}
          </SortableStops>
        </Suspense>
      )}
      {placing !== undefined && placing < stops.length && (
        <NewPlaceSheet
          name={stops[placing].client.name}
          last={stops.length}
          onChoose={(place) => move(placing, place - 1)}
          onClose={() => setPlacing(undefined)}
        />
      )}
    </Screen>
  );
}
