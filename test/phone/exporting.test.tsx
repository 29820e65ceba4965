import "./support/nativeViews";
import { act, renderHook } from "@testing-library/react-native";
import { SessionContext } from "@/context/SessionContext";
import { useExport } from "@/hooks/useExport";
import { deliverFile } from "@/lib/device/files";
import "@/lib/i18n";
import { dismiss, useOverlays } from "@/lib/overlays";
import { openDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";

jest.mock("@/lib/device/files", () => ({ deliverFile: jest.fn() }));

const FILE = { name: "Loans.csv", type: "text/csv", parts: [] };
const toastShown = () => useOverlays.getState().toast?.message;

/** An export that is half done, and stays so until the test ends it. */
async function startExport() {
  deliverFile.mockClear();
  dismiss("toast");
  const server = new MemoryServer();
  const { session } = await openDevice(server, server.owner);
  const wrapper = ({ children }) => <SessionContext value={session}>{children}</SessionContext>;
  const openScreen = () => renderHook(() => useExport("loans"), { wrapper });
  const screen = openScreen();
  let settle, running;
  const outcome = new Promise((resolve) => (settle = resolve));
  act(() => void (running = screen.result.current.run(({ progress }) => (progress(0.5), outcome))));
  return { session, screen, openScreen, end: (made) => act(() => (settle(made), running)) };
}

test("an export carries on when its screen is left, and its progress is there on return", async () => {
  const { screen, openScreen, end } = await startExport();
  screen.unmount();
  const { result } = openScreen();
  expect(result.current.progress).toBe(0.5);
  await end(FILE);
  expect(deliverFile).toHaveBeenCalledWith(FILE);
  expect(result.current.progress).toBeUndefined();
});

test.each([
  ["Cancel", ({ screen }) => screen.result.current.cancel()],
  ["signing out", ({ session }) => session.getState().signOut()],
])("after %s nobody is handed the file, and no failure is shown", async (_, stop) => {
  const started = await startExport();
  await act(async () => stop(started));
  await started.end(FILE);
  expect(deliverFile).not.toHaveBeenCalled();
  expect(toastShown()).toBeUndefined();
});

test("an export that fails says so", async () => {
  const { end } = await startExport();
  await end(Promise.reject(new Error("No space left")));
  expect(toastShown()).toContain("could not be made");
});
