import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { Providers } from "@/components/shell/Providers";
import { APP_VERSION, serverUrl } from "@/lib/device/build";
import { keepForOffline } from "@/lib/device/updates";
import type { Services } from "@/lib/services";
import { createDeviceSession } from "@/lib/session/createDeviceSession";

/** The root component, with the services that an entry point hands in. */
export function createApp(services: Services): () => ReactElement {
  const session = createDeviceSession({ serverUrl: serverUrl(), appVersion: APP_VERSION });
  void preventAutoHideAsync();
  keepForOffline();

  return function App() {
    return (
      <Providers services={services} session={session}>
        <ExpoRoot context={require.context("./app")} />
      </Providers>
    );
  };
}
