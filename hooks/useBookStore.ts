import { useState } from "react";
import type { BookStore } from "@/lib/store/types";
import { useSession } from "./useSession";

export function useBookStore(): BookStore {
  const open = useSession((session) => session.store);
  // After a sign-out, a screen renders once more before the router takes it away.
  const [last, setLast] = useState(open);
  if (open && open !== last) setLast(open);

  const store = open ?? last;
  if (!store) throw new Error("No book is open: this screen belongs under the phase `ready`");
  return store;
}
