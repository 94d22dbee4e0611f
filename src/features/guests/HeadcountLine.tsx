import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk, usePlan } from '@/blocks/party/context';
import { TagButton } from '@/components/Tag';
import { Text } from '@/components/Text';
import { loadPack } from '@/data/packs';
import { listHeadcount, suggestedGuestCount } from '@/domain/guests/headcount';
import { changeParty } from '@/domain/setup/replan';
import { size, space } from '@/theme/metrics';

/** Always a line high, so that the rows below do not move when a reply changes the count. */
export function HeadcountLine(): ReactElement {
  const plan = usePlan();
  const { edit, readOnly } = useDesk();
  const guestCount = suggestedGuestCount(plan);

  function update(): void {
    edit((current) => changeParty(current, loadPack(current.party.themeId), { guestCount }), {
      undo: `Every tool now plans for ${guestCount}`,
    });
  }

  return (
    <View style={styles.line}>
      <Text variant="small" tone="soft" style={styles.words}>
        Planned for {plan.party.guestCount}. The list comes to {listHeadcount(plan.guests)}
        {plan.guests.some(({ siblings }) => siblings > 0) ? ', with siblings.' : '.'}
      </Text>
      {guestCount !== undefined && !readOnly && (
        <TagButton label={`Update to ${guestCount}`} onPress={update} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
    paddingHorizontal: space.xs,
  },
  words: { flex: 1 },
});
