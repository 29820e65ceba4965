import type { Messages } from "@/lib/i18n/types";

export const plan = {} satisfies Messages;
