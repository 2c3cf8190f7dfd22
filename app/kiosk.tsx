import type { ReactNode } from 'react';

import { KioskHeader } from '@/components/kiosks/KioskHeader';
import { StationScreen } from '@/components/station/StationScreen';
import { useRotatingCode } from '@/hooks/clock/useRotatingCode';
import { useGetKioskStationStateQuery } from '@/store/api/generatedApi';
import { useAppSelector } from '@/store/hooks';

/** A kiosk credential cannot open the live socket, so the kiosk polls for the last scan. */
const LAST_SCAN_POLL_INTERVAL_MS = 2000;

export default function KioskScreen(): ReactNode {
  const storedKiosk = useAppSelector((state) => state.auth.kiosk);
  const query = useGetKioskStationStateQuery(undefined, {
    pollingInterval: LAST_SCAN_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const code = useRotatingCode(query);
  const kiosk = query.currentData ?? storedKiosk;

  return <StationScreen code={code} header={kiosk && <KioskHeader kiosk={kiosk} />} />;
}
