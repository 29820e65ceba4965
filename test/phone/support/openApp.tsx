import "./nativeViews";
import { renderRouter, screen } from "expo-router/testing-library";
import { Providers } from "@/components/shell/Providers";
import type { TestDevice } from "@/test/support/device";

/** The whole app, with its real routes, on a test device's session. */
export async function openApp(device: TestDevice, initialUrl = "/") {
  const wrapper = ({ children }) => (
    <Providers services={{}} session={device.session}>
      {children}
    </Providers>
  );
  const app = renderRouter("./app", { initialUrl, wrapper });
  await screen.findAllByRole("heading", {}, { timeout: 20_000 });
  return app;
}
