import type { KeyboardEvent } from "react";

/** React Native for Web lets Space press only buttons, but people expect it of radios, switches and tabs too. */
export const pressWithSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== " ") return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
