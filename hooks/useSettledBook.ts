import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";
import type { ReminderBook } from "@/lib/reminders/reminders";
import type { Book } from "@/lib/store/types";
import { useBookStore } from "./useBookStore";

const DELAY_MS = 1000;

const partOf = ({ business, me, members, clients, loans }: Book): ReminderBook => ({
  business,
  me,
  members,
  clients,
  loans,
});

/** Follows the book a second behind, so that a walk over every loan is never part of the tap that saves a payment. */
export function useSettledBook(): ReminderBook {
  const store = useBookStore();
  const [part, setPart] = useState(() => partOf(store.book()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = () => {
      timer = undefined;
      const current = partOf(store.book());
      setPart((last) => (shallow(last, current) ? last : current));
    };
    const catchUpSoon = () => void (timer ??= setTimeout(catchUp, DELAY_MS));
    catchUpSoon();
    const unsubscribe = store.subscribe(catchUpSoon);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
  return part;
}
