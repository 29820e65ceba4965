import { ApiError } from "@/lib/api/errors";
import { StorageError } from "@/lib/store/errors";
import { RefusalError } from "@/shared/rules/refusal";
import type { Translate } from "./index";

export function errorText(error: unknown, t: Translate): string {
  if (error instanceof RefusalError) return t(`refusal.${error.reason}`);
  if (error instanceof ApiError) return t(`apiError.${error.code}`);
  return error instanceof StorageError ? t("failure.notSaved") : t("failure.unknown");
}
