import "./support/nativeViews";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DownloadBookButton } from "@/components/import/DownloadBookButton";
import { SessionContext } from "@/context/SessionContext";
import { deliverFile } from "@/lib/device/files";
import "@/lib/i18n";
import { openDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";

jest.mock("@/lib/device/files", () => ({ deliverFile: jest.fn() }));

/** A download that waits for the server until the test answers it. */
async function startDownload() {
  deliverFile.mockClear();
  const server = new MemoryServer();
  const { session } = await openDevice(server, server.owner);
  let answer;
  session.getState().api.exportBook = () => new Promise((resolve) => (answer = resolve));
  render(
    <SessionContext value={session}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
        <DownloadBookButton />
      </QueryClientProvider>
    </SessionContext>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Download all data" }));
  await waitFor(() => expect(answer).toBeDefined(), { timeout: 20_000 });
  return { session, end: (reply) => act(async () => answer(reply)) };
}

test("the Owner is handed the book", async () => {
  const { end } = await startDownload();
  await end(new Uint8Array([1]));
  expect(deliverFile).toHaveBeenCalledWith(expect.objectContaining({ parts: [new Uint8Array([1])] }));
});

test("nobody is handed the book after a sign-out", async () => {
  const { session, end } = await startDownload();
  await act(() => session.getState().signOut());
  await end(new Uint8Array([1]));
  expect(deliverFile).not.toHaveBeenCalled();
});
