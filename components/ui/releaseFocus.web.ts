/** Hands the focus back to the list, or Enter would act on whoever the row is reused for. */
export function releaseFocus(row: HTMLElement | null): void {
  if (row?.contains(document.activeElement)) row.closest<HTMLElement>("[data-list]")?.focus({ preventScroll: true });
}
