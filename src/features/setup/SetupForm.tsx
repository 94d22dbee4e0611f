import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { type Leave, useLeaveGuard } from '@/blocks/useLeaveGuard';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { BelowTheFold } from '@/components/gradually';
import { askToDiscard } from '@/components/overlays/questions';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useProUnlocked } from '@/data/pro';
import type { Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import type { MoneyStyle } from '@/domain/money/format';
import { type Theme, THEMES } from '@/domain/packs/catalogue';
import { refuse } from '@/domain/reading';
import { readSetup, type SetupAnswers, type SetupDraft } from '@/domain/setup/draft';
import { Accent } from '@/theme/Accent';

import { PlaceFields } from './PlaceFields';
import { ThemePicker } from './ThemePicker';
import { WhenFields } from './WhenFields';

export type SaveSetup = (answers: SetupAnswers, leave: Leave) => unknown;

type Props = {
  title: string;
  saveLabel: string;
  start: SetupDraft;
  style: MoneyStyle;
  earliest?: Day;
  parent?: Href;
  /** A party keeps the Pro theme that it was made with. */
  ownedThemeId?: string;
  onSave: SaveSetup;
  onDelete?: (leave: Leave) => unknown;
  /** Above the first field. */
  children?: ReactNode;
};

export function SetupForm({
  title,
  saveLabel,
  start,
  style,
  earliest,
  parent,
  ownedThemeId,
  onSave,
  onDelete,
  children,
}: Props): ReactElement {
  const form = useForm(start);
  const proUnlocked = useProUnlocked();
  const { close, leave, hasLeft } = useLeaveGuard(form.changed, askToDiscard, parent);
  const theme = THEMES.find(({ id }) => id === form.draft.themeId);
  const isLocked = ({ id, isPro }: Theme): boolean => isPro && !proUnlocked && id !== ownedThemeId;

  function save(): void {
    const answers = form.check({
      ...readSetup(form.draft, style, earliest),
      ...(theme &&
        isLocked(theme) && {
          themeId: refuse(`${theme.name} needs Pro. Unlock it, or choose another theme.`),
        }),
    });
    if (answers && !hasLeft()) onSave(answers, leave);
  }

  return (
    <Accent theme={theme}>
      <Screen
        compact
        title={title}
        leading={<RoundButton icon="close" label="Close" onPress={close} />}
        footer={<Button label={saveLabel} onPress={save} />}
      >
        {children}
        <Section title="Who">
          <Card>
            <TextField
              label="Child's name"
              placeholder="First name"
              autoCapitalize="words"
              autoCorrect={false}
              {...form.field('childName')}
            />
            <StepperField
              label="Age"
              hint="How old they are turning"
              min={1}
              max={LIMITS.age}
              {...form.field('childAge')}
              // Setting the youngest too clears an error that compared the two.
              onChange={(childAge) => form.set({ childAge, youngestAge: form.draft.youngestAge })}
            />
          </Card>
        </Section>
        <ThemePicker form={form} isLocked={isLocked} />
        <BelowTheFold>
          <WhenFields form={form} />
          <PlaceFields form={form} currency={style.currency} />
          {onDelete && (
            <Button kind="danger" icon="delete" label="Delete" onPress={() => onDelete(leave)} />
          )}
        </BelowTheFold>
      </Screen>
    </Accent>
  );
}
