import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { type Action, Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { canResetMenu } from '@/domain/food/edit';

export function MenuOptions({ reset }: { reset: Action }): ReactElement {
  const plan = usePlan();
  const { open } = useDesk();

  return (
    <Section title="Change the menu">
      <Card>
        <Row
          title="Food ideas"
          subtitle="A savoury idea replaces the sandwiches or the pizza, and a sweet one the biscuits"
          chevron
          onPress={() => open('food-ideas')}
        />
        {canResetMenu(plan) && (
          <Row
            title="Suggested menu"
            subtitle="Your own items and chosen ideas stay"
            trailing={<Button {...reset} kind="secondary" compact />}
          />
        )}
      </Card>
    </Section>
  );
}
