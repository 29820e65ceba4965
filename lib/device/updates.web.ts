/** Installs the service worker that the export writes. Metro's development server has none. */
export function keepForOffline(): void {
  if (__DEV__) return;
  navigator.serviceWorker?.register("/sw.js").catch((error) => console.warn("Ronda will not open offline.", error));
}

/** A new version otherwise waits until every tab is closed, so that no open tab loses the files it runs on. */
export async function loadNewVersion(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const next = registration?.installing ?? registration?.waiting;
  if (next) {
    await new Promise((resolve, reject) => {
      next.addEventListener("statechange", () => {
        if (next.state === "activated") resolve(undefined);
        if (next.state === "redundant") reject(new Error("The new version could not be fetched."));
      });
      next.postMessage({ type: "SKIP_WAITING" });
    });
  }
  location.reload();
}
