import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Day } from "@/shared/primitives";
import { useBookStore } from "./useBookStore";

const MINUTE_MS = 60_000;

export function useToday(): Day {
  const store = useBookStore();
  const subscribe = useCallback(
    (look: () => void) => {
      // Every zone's midnight falls on a whole minute, and a short timer also follows a clock that is set anew.
      let timer: ReturnType<typeof setTimeout>;
      const lookEachMinute = () => {
        look();
        timer = setTimeout(lookEachMinute, MINUTE_MS - (Date.parse(store.now()) % MINUTE_MS));
      };
      lookEachMinute();
      const returning = AppState.addEventListener("change", look);
      const unsubscribe = store.subscribe(look);
      return () => {
        clearTimeout(timer);
        returning.remove();
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.today);
}
