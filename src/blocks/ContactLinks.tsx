import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { notify } from '@/components/overlays/notices';
import { TagButton } from '@/components/Tag';
import { type Contact, contactsIn } from '@/domain/contacts';
import { openContactApp } from '@/native/contactApp';
import { space } from '@/theme/metrics';

import { copyText } from './copyText';

const KINDS = {
  phone: {
    icon: 'phone',
    verb: 'Call',
    refused: 'No call was started, so the number has been copied.',
    unknown: 'If no call starts, copy the number.',
  },
  email: {
    icon: 'mail',
    verb: 'Email',
    refused: 'No email app opened, so the address has been copied.',
    unknown: 'If no email opens, copy the address.',
  },
} as const;

async function reach({ kind, label, href }: Contact): Promise<void> {
  const handover = await openContactApp(href);
  if (handover === 'refused') await copyText(label, KINDS[kind].refused);
  if (handover === 'unknown') {
    notify(KINDS[kind].unknown, { action: { label: 'Copy', run: () => copyText(label) } });
  }
}

/** A button for each phone number and email address in a note. Keep it outside any pressable. */
export function ContactLinks({ note }: { note: string }): ReactElement | null {
  const contacts = contactsIn(note);
  if (contacts.length === 0) return null;

  return (
    <View style={styles.links}>
      {contacts.map((contact) => (
        <TagButton
          key={contact.href}
          icon={KINDS[contact.kind].icon}
          label={contact.label}
          name={`${KINDS[contact.kind].verb} ${contact.label}`}
          onPress={() => reach(contact)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
