/** A phone app is on the device already. */
export function keepForOffline(): void {}

/** Absent on a phone, where updates come from the app store. */
export const loadNewVersion: (() => Promise<void>) | undefined = undefined;
