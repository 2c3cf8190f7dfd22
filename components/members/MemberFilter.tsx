import { useState, type ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { useMemberName } from '@/hooks/members/useMemberName';
import { t } from '@/utils/locale';

import { MemberPickerSheet, type MemberPickerProps } from './MemberPickerSheet';

export function MemberFilter(pickerProps: MemberPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const memberName = useMemberName(pickerProps.memberId);
  return (
    <>
      <FilterChip
        icon="account-outline"
        label={memberName ?? t('shifts.allMembers')}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MemberPickerSheet {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
