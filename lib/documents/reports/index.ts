import { documentContext } from "@/lib/documents/context";
import { csvFile } from "@/lib/documents/csv";
import type { OutputFile } from "@/lib/documents/file";
import { stage, type Progress } from "@/lib/documents/progress";
import type { Report } from "@/lib/documents/report";
import type { Slip } from "@/lib/documents/slip";
import { stopsOf } from "@/lib/route";
import type { BookStore } from "@/lib/store/types";
import { can } from "@/shared/permissions";
import type { Id, Language } from "@/shared/primitives";
import { RefusalError } from "@/shared/rules/refusal";
import { readCollections, type Selection } from "./collections";
import { paymentColumns } from "./collectionsCsv";
import { collectionsReport, selectionFileName } from "./collectionsReport";
import { loanColumns, readLoanRows } from "./loansCsv";
import { movementColumns, movementRows } from "./movementsCsv";
import { routeSheetReport } from "./routeSheet";
import { statementReport } from "./statement";

/** What making a file takes. Drawing is handed in, because its fonts come from the device. */
export interface ExportJob {
  store: BookStore;
  /** The member's own. What is meant for a client is in the business's language instead. */
  language: Language;
  progress: Progress;
  draw(content: Slip | Report, progress?: Progress): Promise<OutputFile>;
}

export type StatementOf = { loanId: Id; clientId?: undefined } | { clientId: Id; loanId?: undefined };

export async function collectionsPdf(job: ExportJob, selection: Selection): Promise<OutputFile> {
  const { store, language, progress, draw } = job;
  const collections = await readCollections(store, selection, stage(progress, 0, 0.4));
  return draw(collectionsReport(documentContext(store, language), selection, collections), stage(progress, 0.4, 1));
}

export async function collectionsCsv(job: ExportJob, selection: Selection): Promise<OutputFile> {
  const { store, language, progress } = job;
  const context = documentContext(store, language);
  const { payments: rows } = await readCollections(store, selection, stage(progress, 0, 0.7));
  const fileName = selectionFileName(context, context.t("reports.collections.title"), selection);
  return csvFile({ fileName, columns: paymentColumns(context), rows }, language, stage(progress, 0.7, 1));
}

export async function loansCsv({ store, language, progress }: ExportJob, selection: Selection): Promise<OutputFile> {
  const context = documentContext(store, language);
  const rows = await readLoanRows(store, selection, stage(progress, 0, 0.9));
  const fileName = selectionFileName(context, context.t("reports.files.loans"), selection);
  return csvFile({ fileName, columns: loanColumns(context), rows }, language, stage(progress, 0.9, 1));
}

export async function movementsCsv(job: ExportJob, selection: Selection): Promise<OutputFile> {
  const { store, language, progress } = job;
  const context = documentContext(store, language);
  const { others } = await readCollections(store, selection, stage(progress, 0, 0.9));
  const rows = movementRows(context, selection, others, (await store.cashHeadings(selection.range)).entries);
  const fileName = selectionFileName(context, context.t("reports.statement.movements"), selection);
  return csvFile({ fileName, columns: movementColumns(context), rows }, language, stage(progress, 0.9, 1));
}

export async function statementPdf(
  { store, progress, draw }: ExportJob,
  { loanId, clientId }: StatementOf,
): Promise<OutputFile> {
  const file = loanId === undefined ? undefined : await store.loanFile(loanId);
  const client = store.client(file?.loan.clientId ?? clientId ?? "");
  if (!client) throw new RefusalError("missing");
  const files = file ? [file] : await store.loanFilesOf(client.id);
  return draw(statementReport(documentContext(store), client, files), progress);
}

/** A collector always gets their own route. For anyone else, no `collectorId` means every route. */
export function routeSheetPdf({ store, language, progress, draw }: ExportJob, collectorId?: Id): Promise<OutputFile> {
  const context = documentContext(store, language);
  const whose = can(context.me, "readAll") ? collectorId : context.me.id;
  return draw(routeSheetReport(context, stopsOf(store.book(), context.today, whose), whose), progress);
}
