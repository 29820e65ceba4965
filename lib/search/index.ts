export { clientMatcher, searchClients, sortedByName } from "./clients";
export { findRepeats, type Repeats } from "./repeats";
export { fold } from "./text";
