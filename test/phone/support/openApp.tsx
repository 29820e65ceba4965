import "./nativeViews";
import { renderRouter, screen } from "expo-router/testing-library";
import { Providers } from "@/components/shell/Providers";
import type { TestDevice } from "@/test/support/device";

// The router's test library puts in a double that lacks what dragging needs. The real one runs under Jest.
jest.dontMock("react-native-reanimated");

/** The whole app, with its real routes, on a test device's session. */
export async function openApp(device: TestDevice, initialUrl = "/", services = {}) {
  const wrapper = ({ children }) => (
    <Providers services={services} session={device.session}>
      {children}
    </Providers>
  );
  const app = renderRouter("./app", { initialUrl, wrapper });
  await screen.findAllByRole("heading", {}, { timeout: 20_000 });
  return app;
}
