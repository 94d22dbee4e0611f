import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { notify } from '@/components/overlays/notices';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { type Contact, contactsIn } from '@/domain/contacts';
import { openContactApp } from '@/native/contactApp';
import { corner, size, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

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
  const styles = useStyles();
  const contacts = contactsIn(note);
  if (contacts.length === 0) return null;

  return (
    <View style={styles.links}>
      {contacts.map((contact) => (
        <Tap
          key={contact.href}
          aria-label={`${KINDS[contact.kind].verb} ${contact.label}`}
          onPress={() => reach(contact)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <View>
              <Icon name={KINDS[contact.kind].icon} size={16} tone="accent" />
            </View>
            <Text variant="smallStrong" tone="accent" style={styles.label}>
              {contact.label}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    maxWidth: '100%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: corner.control,
    backgroundColor: colours.wash,
  },
  // An email address has no spaces, so it must be free to break anywhere.
  label: { flexShrink: 1, minWidth: 0 },
}));
