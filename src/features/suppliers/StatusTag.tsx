import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag, type TagLook } from '@/components/Tag';
import type { SupplierStatus } from '@/domain/records/supplier';
import { STATUS_LABELS } from '@/domain/suppliers/kinds';

const LOOKS: Record<SupplierStatus, Omit<TagLook, 'label'>> = {
  enquired: { icon: 'clock', tone: 'soft' },
  booked: { icon: 'calendar', tone: 'accent' },
  confirmed: { icon: 'check', tone: 'accent' },
  cancelled: { icon: 'close', tone: 'danger' },
};

type Props = { status: SupplierStatus; onWash?: boolean };

export function StatusTag({ status, onWash }: Props): ReactElement {
  return (
    <View>
      <Tag {...LOOKS[status]} label={STATUS_LABELS[status]} onWash={onWash} />
    </View>
  );
}
