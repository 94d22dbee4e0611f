import { type ReactElement, useState } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { PrintButton } from '@/blocks/print/PrintButton';
import { ArtTile } from '@/components/Art';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { BelowTheFold, useGradually } from '@/components/gradually';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { EMERGENCY_TITLE } from '@/domain/allergy/emergency';
import { allergySheet, LABEL_ADVICE } from '@/domain/allergy/sheet';
import { allergyPrintout } from '@/domain/print/allergySheet';
import { counted } from '@/domain/words';

import { ChildCard } from './ChildCard';
import { EmergencySteps } from './EmergencySteps';

export function AllergyScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { open, readOnly } = useDesk();
  const [urgent, setUrgent] = useState(false);
  const { children, notChecked } = allergySheet(plan, pack);
  const drawn = useGradually(children.length, 2);

  return (
    <ToolFrame
      tool="allergy-sheet"
      subtitle="For whoever serves food"
      actions={<PrintButton build={() => allergyPrintout(plan.party, { children, notChecked })} />}
    >
      {children.length > 0 && (
        <Summary
          art="1fa7a"
          figures={[{ label: 'Check for', value: counted(children.length, 'child', 'children') }]}
        >
          <Text variant="small" tone="soft">
            {LABEL_ADVICE}
          </Text>
        </Summary>
      )}
      <Callout
        tone="danger"
        message="A severe reaction?"
        action={{ label: 'What to do', onPress: () => setUrgent(true) }}
      />
      {children.length === 0 && (
        <Empty
          art="1fa7a"
          title="No dietary needs noted"
          message={
            readOnly
              ? 'No guest at this party had an allergy or a diet noted.'
              : "Note a guest's allergy or diet, and Bunting lists what to check for them."
          }
          action={readOnly ? undefined : { label: 'Go to Guests', onPress: () => open('guests') }}
        />
      )}
      {children.slice(0, drawn).map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
      <BelowTheFold>
        {children.length > 0 && notChecked.length > 0 && (
          <Section title="Not checked" tone="caution" aside={notChecked.length}>
            <Card>
              {notChecked.map(({ name, art, reason }, index) => (
                <Row key={index} picture={<ArtTile code={art} />} title={name} subtitle={reason} />
              ))}
            </Card>
          </Section>
        )}
        <Section title={EMERGENCY_TITLE}>
          <EmergencySteps />
        </Section>
      </BelowTheFold>
      {urgent && (
        <Sheet title={EMERGENCY_TITLE} onClose={() => setUrgent(false)}>
          <EmergencySteps />
        </Sheet>
      )}
    </ToolFrame>
  );
}
