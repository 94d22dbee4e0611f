import type { PrintJob } from '@/domain/print/printout';

export const EXPORT_ADVICE: string | undefined =
  'To export, choose Save as PDF in the print dialog.';

let frame: HTMLIFrameElement | undefined;

/** A browser leaves no PDF with the app, only the frame that it last printed. */
export function deleteExportedPdfs(): void {
  frame?.remove();
}

/** The frame outlives the call, because some browsers return before their dialog has read it. */
export async function sendToPrinter({ html }: PrintJob): Promise<void> {
  frame?.remove();
  const next = document.createElement('iframe');
  frame = next;
  next.setAttribute('sandbox', 'allow-same-origin allow-modals');
  next.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  next.srcdoc = html;
  await new Promise((loaded) => {
    next.onload = loaded;
    document.body.append(next);
  });
  await Promise.all(Array.from(next.contentDocument?.fonts ?? [], (font) => font.load()));
  next.contentWindow?.print();
}

export function exportPdf(job: PrintJob): Promise<void> {
  return sendToPrinter(job);
}
