import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/utils/locale';

export function ScanButton(): ReactNode {
  const { openShift } = useProfile();
  return (
    <Button
      icon="qrcode-scan"
      label={t(openShift ? 'clock.scanToClockOut' : 'clock.scanToClockIn')}
      onPress={() => router.navigate('/scan')}
    />
  );
}
