import { permissions, scheduled } from "./support/nativeNotifications";
import "./support/nativeViews";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import { ReminderScheduler } from "@/components/inbox/ReminderScheduler";
import { Providers } from "@/components/shell/Providers";
import { useSession } from "@/hooks/useSession";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { MOST_PUSHED, pushedMessagesOf } from "@/lib/reminders/messages";
import type { PushMessage, Services } from "@/lib/services";
import { openDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";
import { zoneAtMidday } from "@/test/support/midday";

// Real ones would keep Jest waiting for react-query's five-minute clean-up.
beforeAll(() => void jest.useFakeTimers({ advanceTimers: true }));
afterAll(() => void jest.useRealTimers());

const SOON = { timeout: 20_000 };

function Unread() {
  return <Text>{`${useUnreadCount()} unread`}</Text>;
}

function WhileOpen() {
  return (
    useSession(({ phase }) => phase === "ready") && [<ReminderScheduler key="scheduler" />, <Unread key="unread" />]
  );
}

/** A phone whose user has not been asked about notifications yet, and will give this answer. */
async function openPhone(granted: boolean, services: Services = {}) {
  scheduled.clear();
  permissions.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  permissions.requestPermissionsAsync.mockReset().mockImplementation(async () => {
    permissions.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
    return { granted, canAskAgain: true };
  });
  const server = new MemoryServer({ timeZone: zoneAtMidday() });
  const phone = await openDevice(server, server.owner);
  render(
    <Providers services={services} session={phone.session}>
      <WhileOpen />
    </Providers>,
  );
  await screen.findByText("0 unread", {}, SOON);
  const lend = (terms) => act(async () => phone.addLoan(await phone.addClient("Inés"), terms));
  return { phone, lend };
}

test("the first loan asks for permission, its digests follow the book, and signing out clears them", async () => {
  const { phone, lend } = await openPhone(true);
  const bodies = () => Array.from(scheduled.values(), ({ content }) => content.body);

  await lend({ frequency: "weekly", count: 2 });
  await waitFor(() => expect(bodies()).toEqual(Array(2).fill("1 instalment is due tomorrow.")), SOON);
  await lend({ frequency: "weekly", count: 2 });
  await waitFor(() => expect(bodies()).toEqual(Array(2).fill("2 instalments are due tomorrow.")), SOON);

  await act(() => phone.state.signOut());
  await waitFor(() => expect(bodies()).toEqual([]), SOON);
});

test("someone who says no is not asked again, and still has the inbox", async () => {
  const { lend } = await openPhone(false);

  for (const unread of [2, 4, 6]) {
    await lend({});
    await screen.findByText(`${unread} unread`, {}, SOON);
  }

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(scheduled.size).toBe(0);
});

test("pushed messages reach the inbox once each, and only the latest are kept", async () => {
  let deliver: (message: PushMessage) => void;
  const pushChannel = { register: jest.fn(async () => {}), onMessage: (handler) => ((deliver = handler), () => {}) };
  const { phone } = await openPhone(true, { pushChannel });
  const push = (ids: unknown[]) =>
    act(async () => ids.forEach((id) => deliver({ id: `m${id}`, title: "News", body: "Text" })));

  await push(["a", "b", "a"]);
  await screen.findByText("2 unread", {}, SOON);
  await push(Array.from({ length: MOST_PUSHED }, (_, index) => index));

  await waitFor(() => expect(pushedMessagesOf(phone.book)[0].id).toBe(`m${MOST_PUSHED - 1}`), SOON);
  await screen.findByText(`${MOST_PUSHED} unread`, {}, SOON);
  expect(pushChannel.register).toHaveBeenCalledTimes(1);
});
