/** The addresses of the picked files, none if the parent cancelled, or why nothing could be picked. */
export type Picked = string[] | 'denied' | 'failed';

export type InterruptedPick = { partyId: string; picked: Picked };

/** Uses a plain file input, because expo-image-picker drops every file here if one is not a picture. */
export function pickPhotos(_partyId: string): Promise<Picked> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true, hidden: true });

  return new Promise((resolve) => {
    function finish(): void {
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

/** Only Android closes the app while its picker is open. */
export async function takeInterruptedPick(): Promise<InterruptedPick | undefined> {
  return undefined;
}

export function releasePicked(uri: string): void {
  URL.revokeObjectURL(uri);
}
