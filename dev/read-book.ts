// Prints what the importer understands of a file: npx tsx dev/read-book.ts FILE [question=answer ...]
import { readFile } from "node:fs/promises";
import { translator } from "@/lib/i18n";
import { FileError } from "@/lib/import/fileError";
import { previewOf, type PreviewRow } from "@/lib/import/preview";
import { CHOICES, FIGURES, isFigure, TOPICS, type Answers, type Topic } from "@/lib/import/questions";
import { readBook } from "@/lib/import/readBook";
import { readTables } from "@/lib/import/readTables";
import { wordFileError, wordProblem, wordQuestion } from "@/lib/import/wording";
import { LAST_DAY } from "@/shared/days";
import { createFormat } from "@/shared/format";
import { NO_HOLIDAYS } from "@/shared/lending";

const t = translator("en");
const format = createFormat({ language: "en", currencySymbol: "$", timeZone: "UTC", hideZeroCents: false });
/** Dated past any loan, so that the output depends on the file alone. */
const EMPTY_BOOK = { businessId: "", today: LAST_DAY, calendar: NO_HOLIDAYS, clients: new Map(), loans: [] };

const choicesOf = (topic: Topic): string[] =>
  isFigure(topic) ? [`${topic}=NUMBER`] : CHOICES[topic].map((answer) => `${topic}=${answer}`);

function isAnswer(given: string): boolean {
  const [topic, value = ""] = given.split("=");
  return isFigure(topic) ? FIGURES[topic](value) === value : TOPICS.flatMap(choicesOf).includes(given);
}

function stopIfAny(messages: string[]): void {
  if (messages.length > 0) throw new Error(messages.join("\n"));
}

function printable({ client, loan }: PreviewRow): object {
  return {
    name: client.name,
    idNumber: client.idNumber,
    phone: client.phone,
    principal: loan?.terms.principal,
    totalToRepay: loan?.total,
    count: loan?.terms.count,
    frequency: loan?.terms.frequency,
    startDate: loan?.terms.startDate,
    alreadyPaid: loan?.paid,
  };
}

async function main([path, ...given]: string[]): Promise<void> {
  if (!path || !given.every(isAnswer)) {
    const known = TOPICS.flatMap(choicesOf).join(" ");
    throw new Error(`Usage: npx tsx dev/read-book.ts FILE [ANSWER ...]\nAnswers: ${known}`);
  }
  const answers: Answers = Object.fromEntries(given.map((answer) => answer.split("=")));

  const [table, ...others] = await readTables(await readFile(path));
  if (others.length > 0)
    console.error(`Read the sheet "${table.name}", and not: ${others.map(({ name }) => name).join(", ")}.`);
  const { columns } = table;
  const reading = await readBook(table, columns, answers);
  stopIfAny(reading.missing.map((column) => t(`importer.missing.${column}`)));
  const open = reading.questions.filter(({ topic }) => !answers[topic]);
  stopIfAny(open.map((question) => `${wordQuestion(question, t)} Add one of: ${choicesOf(question.topic).join(" ")}`));

  const { rows, problems } = await previewOf(reading, EMPTY_BOOK);
  stopIfAny(problems.map((problem) => Object.values(wordProblem(problem, { table, columns }, t, format)).join(": ")));
  console.log(JSON.stringify(rows.map(printable), null, 1));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof FileError ? wordFileError(error, t, format) : error.message);
  process.exitCode = 1;
});
