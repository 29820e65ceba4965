import type { OutputFile } from "@/lib/documents/file";
import { deliverFile } from "./files";

// The dialog closes with its frame and tells nobody when it is done, so a frame stays until the next one replaces it.
let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog. A browser that cannot show PDFs downloads the file, to be printed from there. */
export async function printPdf(file: OutputFile): Promise<void> {
  if (!navigator.pdfViewerEnabled) return deliverFile(file);
  if (lastFrame) URL.revokeObjectURL(lastFrame.src);
  lastFrame?.remove();

  const frame = document.createElement("iframe");
  lastFrame = frame;
  frame.title = file.name;
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.src = URL.createObjectURL(new Blob(file.parts as BlobPart[], { type: file.type }));
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
