import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { ShiftCorrections } from '@/components/corrections/CorrectionSections';
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ShiftActions } from '@/components/shifts/ShiftActions';
import { ShiftLoader } from '@/components/shifts/ShiftLoader';
import { ShiftNotice } from '@/components/shifts/ShiftNotice';
import { ShiftSummary } from '@/components/shifts/ShiftSummary';
import { ShiftTimeline } from '@/components/shifts/ShiftTimeline';
import { VoidShiftSheet } from '@/components/shifts/VoidShiftSheet';
import { useRole } from '@/hooks/useProfile';
import { t } from '@/utils/locale';

export default function ShiftScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwner = useRole() === 'owner';
  const [isVoiding, setIsVoiding] = useState(false);

  return (
    <ShiftLoader shiftId={id} title={t('shifts.detailTitle')}>
      {(shift, query) => (
        <Screen
          header={
            <ScreenHeader title={t('shifts.detailTitle')}>
              {isOwner && shift.status !== 'void' && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('shiftEditor.voidShift')}
                  onPress={() => setIsVoiding(true)}
                />
              )}
            </ScreenHeader>
          }
          footer={shift.status !== 'void' && <ShiftActions shift={shift} />}
          onRefresh={query.refetch}
        >
          <StaleDataBanner error={query.error} />
          <ShiftSummary shift={shift} />
          <ShiftNotice shift={shift} />
          <ShiftCorrections shiftId={shift.id} />
          <ShiftTimeline shift={shift} />
          {isVoiding && shift.status !== 'void' && (
            <VoidShiftSheet shift={shift} onClose={() => setIsVoiding(false)} />
          )}
        </Screen>
      )}
    </ShiftLoader>
  );
}
