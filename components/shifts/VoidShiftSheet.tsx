import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ReasonForm } from '@/components/reasons/ReasonForm';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import { useVoidShiftMutation, type Shift } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

export function VoidShiftSheet({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const showToast = useShowToast();
  const [voidShift] = useVoidShiftMutation();

  async function submitReason(reason: string): Promise<void> {
    await voidShift({ id: shift.id, reasonBody: { reason } }).unwrap();
    showToast(t('shiftEditor.voided'));
    onClose();
  }

  return (
    <Sheet title={t('shiftEditor.voidTitle')} onClose={onClose}>
      <Banner
        tone="warning"
        message={t('shiftEditor.voidWarning', { name: getFirstName(shift.memberName) })}
      />
      <ReasonForm
        action="void"
        submitLabel={t('shiftEditor.voidConfirm')}
        onSubmit={submitReason}
      />
    </Sheet>
  );
}
