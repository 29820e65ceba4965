/** A phone's date pickers offer only the days that a form allows. */
export function showRefusedDate(): boolean {
  return false;
}
