import { useState, type ReactNode } from 'react';

import { PickerField } from '@/components/inputs/PickerField';
import { useMemberName } from '@/hooks/members/useMemberName';
import { t } from '@/utils/locale';

import { MemberPickerSheet, type MemberPickerProps } from './MemberPickerSheet';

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
