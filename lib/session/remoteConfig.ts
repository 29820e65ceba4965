import { compare, validate } from "compare-versions";
import type { RemoteConfig } from "@/shared/protocol";
import type { Refusal } from "@/shared/rules";
import type { AppConfig } from "./types";

const NOTHING_ANNOUNCED: RemoteConfig = { minVersion: "0.0.0", maintenance: false, message: "", premiumContact: "" };

export function configFor(appVersion: string, config: RemoteConfig = NOTHING_ANNOUNCED): AppConfig {
  const { minVersion } = config;
  return {
    ...config,
    updateRequired: [appVersion, minVersion].every(validate) && compare(appVersion, minVersion, "<"),
  };
}

export function savesBlockedBy({ maintenance, updateRequired }: AppConfig): Refusal | undefined {
  if (maintenance) return "maintenance";
  return updateRequired ? "updateRequired" : undefined;
}
