import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, ListRow, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { openChat } from "@/lib/device/share";
import { errorText } from "@/lib/i18n/errorText";
import type { Reminder } from "@/lib/reminders/reminders";
import { chatDraftOf, whenDue } from "@/lib/reminders/wording";
import type { Day } from "@/shared/primitives";

interface Props {
  reminder: Reminder;
  today: Day;
  read: boolean;
  onRead(): void;
}

export function ReminderRow({ reminder, today, read, onRead }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { loan, seq, day, amount } = reminder;
  const { client, business } = useBook((book) => ({
    client: book.clients.get(loan.clientId),
    business: book.business.name,
  }));
  if (!client) return null;

  const open = () => {
    onRead();
    router.push(`/loans/${loan.id}`);
  };
  const draft = () => {
    onRead();
    const text = chatDraftOf(reminder, { client: client.name, business }, today, t, format);
    openChat(client.phone, text).catch((error) => toast(errorText(error, t), "danger"));
  };
  const due = t("inbox.reminder", { seq, when: whenDue(day, today, t, format) });

  return (
    <Card white={!read} edge={read ? undefined : "info"}>
      <ListRow
        title={client.name}
        subtitle={read ? due : `${t("inbox.unread")} · ${due}`}
        value={format.money(amount)}
        trailing={
          <IconButton
            icon="chatbubble-ellipses-outline"
            label={t("inbox.remind", { name: client.name })}
            onPress={draft}
          />
        }
        onPress={open}
      />
    </Card>
  );
}
