import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { PickerField } from '@/components/inputs/PickerField';
import { useGetMemberQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

import { MemberPickerSheet, type MemberPickerProps } from './MemberPickerSheet';

function useMemberName(memberId: string | undefined): string | undefined {
  const { currentData: member } = useGetMemberQuery(memberId ? { id: memberId } : skipToken);
  return memberId ? (member?.displayName ?? '…') : undefined;
}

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

export function MemberField({
  error,
  ...pickerProps
}: MemberPickerProps & { error?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const memberName = useMemberName(pickerProps.memberId);
  return (
    <>
      <PickerField
        label={t('shiftEditor.member')}
        valueText={memberName}
        placeholder={t('shiftEditor.chooseMember')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MemberPickerSheet {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
