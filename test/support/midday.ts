/** A zone in which it is now about noon, so that a business's day cannot turn while a test runs. */
export function zoneAtMidday() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}
