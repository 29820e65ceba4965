import { Platform } from "react-native";
import { channels, emitter, permissions, scheduled, scheduler } from "./support/nativeNotifications";
import {
  askForNotifications,
  notificationPermission,
  onNotificationTapped,
  scheduleDigests,
} from "@/lib/device/notifications";

const bodies = () => Array.from(scheduled.values(), ({ content }) => content.body).sort();
const digest = (day: string, body: string) => ({ day, at: new Date(`${day}T08:00:00`), title: "Crédito Sol", body });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, "now").mockReturnValue(new Date("2026-03-30T09:00:00").getTime());
  scheduled.clear();
});

test("coming digests are scheduled for their morning, and one whose hour has passed is not", async () => {
  await scheduleDigests([digest("2026-03-30", "past"), digest("2026-03-31", "coming")], "Reminders");

  const named = channels.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [id, name]);
  expect(named).toEqual(Platform.OS === "android" ? [["reminders", "Reminders"]] : []);
  expect([...scheduled.values()]).toMatchObject([
    {
      content: { title: "Crédito Sol", body: "coming" },
      trigger: { type: "date", timestamp: new Date(2026, 2, 31, 8).getTime(), channelId: "reminders" },
    },
  ]);
});

test("a new plan replaces only what changed, and leaves other notifications alone", async () => {
  scheduled.set("other", { identifier: "other", content: { body: "someone else's" }, trigger: null });
  await scheduleDigests(
    [digest("2026-03-31", "same"), digest("2026-04-01", "old"), digest("2026-04-02", "paid")],
    "Reminders",
  );
  scheduler.scheduleNotificationAsync.mockClear();

  await scheduleDigests([digest("2026-03-31", "same"), digest("2026-04-01", "new")], "Reminders");

  expect(bodies()).toEqual(["new", "same", "someone else's"]);
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test("signing out while a plan is being scheduled leaves nothing to ring", async () => {
  const planning = scheduleDigests([digest("2026-03-31", "a"), digest("2026-04-01", "b")], "Reminders");
  await Promise.all([planning, scheduleDigests([], "Reminders")]);
  expect(bodies()).toEqual([]);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "canAsk"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the system's answer %j means %s", async (answer, meaning) => {
  permissions.getPermissionsAsync.mockResolvedValue(answer);
  permissions.requestPermissionsAsync.mockResolvedValue(answer);

  expect(await notificationPermission()).toBe(meaning);
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await askForNotifications("Reminders")).toBe(meaning);
});

test("the tap that started the app is reported once", () => {
  emitter.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: {} } } });
  const opened = jest.fn();

  onNotificationTapped(opened)();
  onNotificationTapped(opened)();

  expect(opened).toHaveBeenCalledTimes(1);
});
