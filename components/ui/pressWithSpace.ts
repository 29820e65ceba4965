/** A phone's own keyboard navigation presses any control. */
export const pressWithSpace = {};
