import { canOpenURL, openURL } from 'expo-linking';
import { Share } from 'react-native';

import { whatsAppLink } from '@/domain/messages/link';

async function openWhatsApp(text: string): Promise<boolean> {
  const link = whatsAppLink(text);
  try {
    if (!(await canOpenURL(link))) return false;
    await openURL(link);
    return true;
  } catch {
    return false;
  }
}

async function openShareSheet(text: string): Promise<boolean> {
  try {
    await Share.share({ message: text });
    return true;
  } catch {
    return false;
  }
}

export async function offerMessage(text: string): Promise<boolean> {
  return (await openWhatsApp(text)) || openShareSheet(text);
}
