// Part of the service worker, which alone hears a tap on a notification that it raised.
self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openInbox());
});

async function openInbox() {
  const [page] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (!page) return self.clients.openWindow("/inbox");
  page.postMessage("notificationTapped");
  return page.focus();
}
