export { byRouteOrder, moveInRoute, nextRouteOrder, reorderDrafts } from "./order";
export {
  nextDueDay,
  openLoansOf,
  stopNumbers,
  stopsOf,
  stopsOfEach,
  unroutedStops,
  type RouteBook,
  type Stop,
} from "./stops";
export { tallyByArea, tallyOf, type Tally } from "./tally";
