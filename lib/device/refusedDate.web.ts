/** Scrolls to a typed date that the form in front has not taken, and says whether there is one. */
export function showRefusedDate(): boolean {
  const front = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
  const refused = [...front.querySelectorAll("input[data-refused]")].find(
    (input) => getComputedStyle(input).visibility === "visible",
  );
  refused?.scrollIntoView({ block: "center" });
  return refused !== undefined;
}
