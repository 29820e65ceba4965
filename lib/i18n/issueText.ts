import type { z } from "zod";
import type { Translate } from "./index";

/** Words a failed check of any schema, so that the rules shared with the server carry no text. */
export function issueText(issue: z.core.$ZodRawIssue, t: Translate): string {
  if ((issue.input ?? "") === "") return t("invalid.required");
  const isText = typeof issue.input === "string";
  switch (issue.code) {
    case "too_small":
      return isText ? t("invalid.tooShort", { limit: issue.minimum }) : t("invalid.tooSmall");
    case "too_big":
      return isText ? t("invalid.tooLong", { limit: issue.maximum }) : t("invalid.tooBig");
    case "invalid_format":
      return issue.format === "email" ? t("invalid.email") : t("invalid.value");
    default:
      return t("invalid.value");
  }
}
