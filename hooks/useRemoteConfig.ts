import type { AppConfig } from "@/lib/session/types";
import { useSession } from "./useSession";

export function useRemoteConfig(): AppConfig {
  return useSession((session) => session.config);
}
