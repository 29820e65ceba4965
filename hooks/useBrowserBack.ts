/** On a phone the system's Back already reaches sheets and screens before it acts. */
export function useBrowserBack(_active: boolean, _onBack: () => void): void {}
