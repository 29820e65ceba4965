// Import this before anything that loads expo-notifications. jest-expo lacks its Android channel modules, and makes
// the others anew on each request, so a test could not reach the ones that the library holds.
const core = jest.requireMock("expo-modules-core");
const requireNativeModule = core.requireNativeModule;

export const scheduler = requireNativeModule("ExpoNotificationScheduler");
export const permissions = requireNativeModule("ExpoNotificationPermissionsModule");
export const emitter = requireNativeModule("ExpoNotificationsEmitter");
export const channels = { setNotificationChannelAsync: jest.fn() };

/** What the system would ring, by identifier. */
export const scheduled = new Map();

scheduler.getAllScheduledNotificationsAsync.mockImplementation(async () => [...scheduled.values()]);
scheduler.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => scheduled.delete(identifier));
scheduler.scheduleNotificationAsync.mockImplementation(async (identifier, content, trigger) => {
  scheduled.set(identifier, { identifier, content, trigger });
});
permissions.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
emitter.getLastNotificationResponse.mockReturnValue(null);
emitter.clearLastNotificationResponse.mockImplementation(() =>
  emitter.getLastNotificationResponse.mockReturnValue(null),
);

const modules = {
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationChannelManager: channels,
  ExpoNotificationChannelGroupManager: {},
};
core.requireNativeModule = (name: string) => modules[name] ?? requireNativeModule(name);
