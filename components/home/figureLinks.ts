import { router } from "expo-router";
import type { Figure } from "@/lib/dashboard/figures";
import type { FigureQuery } from "@/lib/dashboard/lists";

/** The period, area and collector that a figure was worked out for. */
export type FigureScope = Omit<FigureQuery, "figure">;

export function openFigure(figure: Figure, { from, to, areaId, collectorId }: FigureScope): void {
  router.push({
    pathname: "/figures/[figure]",
    params: { figure, from, to, ...(areaId && { areaId }), ...(collectorId && { collectorId }) },
  });
}
