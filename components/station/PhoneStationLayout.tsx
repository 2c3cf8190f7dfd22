import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import type { RotatingCode } from '@/hooks/clock/useRotatingCode';
import { formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

import { CodeCard } from './CodeCard';
import { CountdownRing } from './CountdownRing';
import { LastScanCard } from './LastScanCard';

interface PhoneStationLayoutProps {
  code: RotatingCode;
  action: ReactNode;
  isTall: boolean;
}

export function PhoneStationLayout({ code, action, isTall }: PhoneStationLayoutProps): ReactNode {
  if (code.status !== 'current') return <CodeCard code={code} />;

  const { serverTime, lastScan } = code.station;
  return (
    <>
      <View>
        <AppText variant="display" align="center">
          {formatTime(serverTime)}
        </AppText>
        <AppText
          {...FIXED_TEXT_PROPS}
          numberOfLines={1}
          adjustsFontSizeToFit
          color="textMuted"
          align="center"
        >
          {t('station.instruction')}
        </AppText>
      </View>
      <CodeCard code={code} />
      <View style={isTall ? styles.tallStatus : styles.shortStatus}>
        {(isTall || !lastScan) && <CountdownRing refreshAtMs={code.refreshAtMs} />}
        {(isTall || lastScan) && <LastScanCard scan={lastScan} />}
      </View>
      {action}
    </>
  );
}

// The heights reserve the last scan's space, so that the code does not move while people scan it.
const styles = StyleSheet.create({
  tallStatus: { minHeight: 148, justifyContent: 'space-between', gap: SPACING.md },
  shortStatus: { minHeight: 68, justifyContent: 'center' },
});
