import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, List, Notice, Screen, Tabs, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useBookStore } from "@/hooks/useBookStore";
import { useInbox } from "@/hooks/useInbox";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useSession } from "@/hooks/useSession";
import { useToday } from "@/hooks/useToday";
import { errorText } from "@/lib/i18n/errorText";
import { isRead, isReminder, markRead, type InboxItem } from "@/lib/reminders/readMarks";
import { soonestFirst } from "@/lib/reminders/reminders";
import { can } from "@/shared/permissions";
import { MessageRow } from "./MessageRow";
import { ReminderRow } from "./ReminderRow";

const TABS = ["reminders", "messages"] as const;

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const today = useToday();
  const syncNow = useSession((session) => session.syncNow);
  const { clients, isReminded } = useBook((book) => ({ clients: book.clients, isReminded: can(book.me, "collect") }));
  const { reminders, messages, marks, unread } = useInbox();
  const sorted = useMemo(() => soonestFirst(reminders, clients), [reminders, clients]);
  // Reminders come every day. A message is rare, and is shown first.
  const [tab, setTab] = useState<(typeof TABS)[number]>(unread.messages > 0 || !isReminded ? "messages" : "reminders");
  const items: InboxItem[] = tab === "reminders" ? sorted : messages;
  const read = (these: InboxItem[]) => markRead(store, these).catch((error) => toast(errorText(error, t), "danger"));

  return (
    <Screen
      title={t("inbox.title")}
      scroll={false}
      narrow
      actions={
        unread[tab] > 0 && (
          <IconButton icon="checkmark-done" label={t("inbox.markAllRead")} onPress={() => read(items)} />
        )
      }
    >
      <List
        data={items}
        extraData={marks}
        keyOf={(item) => item.id}
        kindOf={() => tab}
        onRefresh={syncNow}
        header={
          isReminded && (
            <>
              <Tabs
                options={TABS.map((value) => ({
                  value,
                  label: t(`inbox.${value}`),
                  count: unread[value] || undefined,
                }))}
                value={tab}
                onChange={setTab}
              />
              {tab === "reminders" && <PermissionNotice />}
            </>
          )
        }
        renderItem={(item) => {
          const state = { read: isRead(item, marks), onRead: () => read([item]) };
          return isReminder(item) ? (
            <ReminderRow reminder={item} today={today} {...state} />
          ) : (
            <MessageRow message={item} {...state} />
          );
        }}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t(`inbox.none.${tab}`)}
            message={t(`inbox.noneHint.${tab}`)}
          />
        }
      />
    </Screen>
  );
}

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  if (permission !== "canAsk" && permission !== "denied") return null;
  return (
    <Notice
      icon={permission === "canAsk" ? "notifications-outline" : "notifications-off-outline"}
      tone={permission === "canAsk" ? "info" : "muted"}
      message={t(`inbox.permission.${permission}`)}
      action={permission === "canAsk" ? { label: t("inbox.permission.turnOn"), onPress: () => ask() } : undefined}
    />
  );
}
