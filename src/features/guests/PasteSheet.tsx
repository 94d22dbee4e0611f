import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Footnote, Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { saveGuest } from '@/domain/guests/edit';
import { type Corrections, previewGuests } from '@/domain/guests/paste/preview';
import { readGuestList } from '@/domain/guests/paste/readGuestList';
import { counted } from '@/domain/words';
import { newId } from '@/native/newId';

import { PreviewLine } from './PreviewLine';

export function PasteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { guests } = usePlan();
  const { edit } = useDesk();
  const [text, setText] = useState('');
  const [corrections, setCorrections] = useState<Corrections>({});

  const reading = text.trim() ? readGuestList(text) : undefined;
  const list = reading?.ok ? reading.value : { guests: [], skipped: [] };
  const lines = previewGuests(list.guests, corrections, guests);
  const included = lines.filter((line) => line.included);

  function add(): boolean {
    return edit(
      (plan) => included.reduce((next, { guest }) => saveGuest(next, newId(), guest), plan),
      { undo: `${counted(included.length, 'guest')} added` },
    );
  }

  return (
    <Sheet
      title="Paste a list"
      changed={reading !== undefined}
      onClose={onClose}
      confirm={{
        label: `Add ${counted(included.length, 'guest')}`,
        onPress: add,
        disabled: included.length === 0 || included.some((line) => line.error),
      }}
    >
      <Card>
        <TextField
          multiline
          label="Names"
          hint="One a line, a sentence, or rows from a spreadsheet"
          placeholder="Ava, Leo and Mia"
          autoCorrect={false}
          value={text}
          onChange={setText}
          error={reading?.ok === false ? { message: reading.error, first: false } : undefined}
          style={styles.names}
        />
      </Card>
      {list.skipped.length > 0 && (
        <Footnote>Left out, as not names: {list.skipped.join(' / ')}</Footnote>
      )}
      {lines.length > 0 && (
        <Section title="Check the list" aside={lines.length}>
          <Card>
            {lines.map((line, index) => (
              <PreviewLine
                key={line.key}
                line={line}
                number={index + 1}
                onCorrect={(correction) =>
                  setCorrections({
                    ...corrections,
                    [line.key]: { ...corrections[line.key], ...correction },
                  })
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ names: { height: 132 } });
