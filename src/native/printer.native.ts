import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintJob } from '@/domain/print/printout';

export const EXPORT_ADVICE: string | undefined = undefined;

function pdfFolder(): Directory {
  return new Directory(Paths.cache, 'printables');
}

export function deleteExportedPdfs(): void {
  const folder = pdfFolder();
  if (folder.exists) folder.delete();
}

async function writePdf({ html, fileName, page }: PrintJob): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: page.width,
    height: page.height,
    // iOS takes its margins from here, and Android from the HTML.
    margins: { top: page.margin, bottom: page.margin, left: 0, right: 0 },
    // Android would otherwise enlarge the text by the phone's own setting.
    textZoom: 100,
  });
  const folder = pdfFolder();
  folder.create({ idempotent: true });
  const named = new File(folder, `${fileName}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

/** Prints a PDF, since Android's dialog takes no paper size for HTML. */
export async function sendToPrinter(job: PrintJob): Promise<void> {
  const uri = await writePdf(job);
  const orientation = job.page.width > job.page.height ? 'landscape' : 'portrait';
  await printAsync({ uri, orientation }).catch((error: { code?: string }) => {
    // iOS rejects when the parent closes the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function exportPdf(job: PrintJob): Promise<void> {
  await shareAsync(await writePdf(job), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
