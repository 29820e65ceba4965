export { byRouteOrder, moveInRoute, nextRouteOrder, reorderDrafts } from "./order";
export type { Stop } from "./stop";
export { nextDueDay, openLoansOf, stopNumbers, stopsOf, stopsOfEach, unroutedStops, type RouteBook } from "./stops";
export { tallyByArea, tallyOf, type Tally } from "./tally";
