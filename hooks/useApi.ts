import type { Api } from "@/lib/api/types";
import { useSession } from "./useSession";

export function useApi(): Api {
  return useSession((session) => session.api);
}
