import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CorrectionFormScreen } from '@/components/corrections/CorrectionFormScreen';
import { ShiftLoader } from '@/components/shifts/ShiftLoader';
import { t } from '@/utils/locale';

export default function NewCorrectionScreen(): ReactNode {
  const { shift: shiftId } = useLocalSearchParams<{ shift?: string }>();
  if (!shiftId) return <CorrectionFormScreen />;
  return (
    <ShiftLoader shiftId={shiftId} title={t('corrections.editTitle')}>
      {(shift) => <CorrectionFormScreen key={shift.id} shift={shift} />}
    </ShiftLoader>
  );
}
