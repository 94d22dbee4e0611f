import { useEffect, useState } from 'react';

import { usePlan } from '@/blocks/party/context';
import { artFile } from '@/components/art.generated';
import { sceneFile } from '@/components/scenes.generated';
import { themeOf } from '@/domain/packs/catalogue';
import type { Paper } from '@/domain/print/paper';
import {
  picturesIn,
  type PrintFiles,
  type PrintJob,
  printJob,
  type Printout,
} from '@/domain/print/printout';
import { bundledBase64, bundledText } from '@/native/bundledFiles';
import { FLAG_COLOURS, paletteFor } from '@/theme/colours';
import { FONT_FILES } from '@/theme/fontFiles';
import { FACES } from '@/theme/lettering';

async function loadPicture(code: string): Promise<[string, string]> {
  return [code, await bundledBase64(artFile(code))];
}

async function loadFiles(printout: Printout): Promise<PrintFiles> {
  const [title, regular, strong, pictures, scene] = await Promise.all([
    bundledBase64(FONT_FILES[FACES.title]),
    bundledBase64(FONT_FILES[FACES.regular]),
    bundledBase64(FONT_FILES[FACES.strong]),
    Promise.all(picturesIn(printout).map(loadPicture)),
    printout.scene && bundledText(sceneFile(printout.scene)),
  ]);
  return { fonts: { title, regular, strong }, pictures, scene };
}

/** Gives the job once its fonts and pictures have loaded, or `retry` if they could not. */
export function usePrintJob(
  printout: Printout,
  paper: Paper,
): { job?: PrintJob; retry?: () => void } {
  const { party } = usePlan();
  const [outcome, setOutcome] = useState<{ html: string; files?: PrintFiles }>();
  const settled = outcome?.html === printout.body.html;

  useEffect(() => {
    if (settled) return undefined;
    let wanted = true;
    void loadFiles(printout)
      .catch(() => undefined)
      .then((files) => wanted && setOutcome({ html: printout.body.html, files }));
    return () => {
      wanted = false;
    };
  }, [printout, settled]);

  if (!settled) return {};
  if (!outcome.files) return { retry: () => setOutcome(undefined) };
  const inks = paletteFor('light', themeOf(party));
  const setting = { childName: party.childName, paper, inks, flags: FLAG_COLOURS };
  return { job: printJob(printout, outcome.files, setting) };
}
