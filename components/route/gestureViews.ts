// Both are loaded through this one module. As two, the web export would move the gesture and animation libraries
// that they share into the chunk that every start loads.
export { MapCanvas } from "./MapCanvas";
export { SortableStops } from "./SortableStops";
