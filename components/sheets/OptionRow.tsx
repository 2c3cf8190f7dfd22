import type { ReactNode } from 'react';

import { Icon } from '@/components/icons/Icon';
import { ListRow, type ListRowProps } from '@/components/lists/ListRow';

const INDICATOR_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role?: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role = 'radio', isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const { selected, unselected } = INDICATOR_ICONS[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? selected : unselected}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      }
    />
  );
}
