import { Share } from 'react-native';

/** How a browser reports a share sheet that was dismissed, or is open already. */
const SHEET_WAS_SHOWN = ['AbortError', 'InvalidStateError'];

/**
 * Hands the text to the share sheet, since a browser cannot tell whether WhatsApp is installed.
 * Resolves to whether anything opened. Whether the parent then sent it cannot be known.
 */
export async function offerMessage(text: string): Promise<boolean> {
  try {
    await Share.share({ message: text });
    return true;
  } catch (error) {
    return error instanceof Error && SHEET_WAS_SHOWN.includes(error.name);
  }
}
