import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { deliverFile } from "@/lib/device/files";
import type { OutputFile } from "@/lib/documents/file";
import { makePdf } from "@/lib/documents/makePdf";
import type { Progress } from "@/lib/documents/progress";
import type { ExportJob } from "@/lib/documents/reports";
import { toast } from "@/lib/overlays";
import { useBookStore } from "./useBookStore";
import { useLanguage } from "./useLanguage";
import { useStillSignedIn } from "./useStillSignedIn";

export type MakeFile = (job: ExportJob) => Promise<OutputFile>;

export interface Export {
  /** The share done, while it runs. */
  progress: number | undefined;
  /** Makes the file and hands it to the user, or tells them that it failed, on whichever screen they are by then. */
  run(make: MakeFile): Promise<void>;
  cancel(): void;
}

interface Job {
  percent: number;
  stop: AbortController;
}

// Kept outside any screen: the user can go on working during a long export, and come back to its progress.
const useJobs = create<Record<string, Job | undefined>>(() => ({}));

export function useExport(subject: string): Export {
  const { t } = useTranslation();
  const store = useBookStore();
  const language = useLanguage();
  const stillSignedIn = useStillSignedIn();
  const name = `${store.book().me.id} ${subject}`;
  const job = useJobs((jobs) => jobs[name]);

  async function run(make: MakeFile): Promise<void> {
    if (useJobs.getState()[name]) return;
    const stop = new AbortController();
    const report: Progress = (share) => {
      if (!stillSignedIn()) stop.abort();
      if (stop.signal.aborted) throw new Error("The export was cancelled");
      const percent = Math.floor(share * 100);
      if (percent !== useJobs.getState()[name]?.percent) useJobs.setState({ [name]: { percent, stop } });
    };
    try {
      report(0);
      const draw: ExportJob["draw"] = (content, drawn) => makePdf(content, store, drawn);
      const file = await make({ store, language, progress: report, draw });
      report(1);
      await deliverFile(file);
    } catch {
      if (!stop.signal.aborted) toast(t("documents.failed"), "danger");
    } finally {
      useJobs.setState({ [name]: undefined });
    }
  }

  return { progress: job && job.percent / 100, run, cancel: () => job?.stop.abort() };
}
