import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CorrectionForm } from '@/components/corrections/CorrectionForm';
import { ShiftLoader } from '@/components/shifts/ShiftLoader';
import { t } from '@/utils/locale';

export default function NewCorrectionScreen(): ReactNode {
  const { shift: shiftId } = useLocalSearchParams<{ shift?: string }>();
  if (!shiftId) return <CorrectionForm />;
  return (
    <ShiftLoader shiftId={shiftId} title={t('corrections.editTitle')}>
      {(shift) => <CorrectionForm key={shift.id} shift={shift} />}
    </ShiftLoader>
  );
}
