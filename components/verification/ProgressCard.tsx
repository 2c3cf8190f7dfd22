import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Card } from '@/components/cards/Card';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { Verification } from '@/hooks/verification/useVerification';
import { t } from '@/utils/locale';
import { isUncountedLine } from '@/utils/verification';

export function ProgressCard({ verification }: { verification: Verification }): ReactNode {
  const colors = useColors();
  const { lines, countRemainingLines, undoBulkCount } = verification;
  const uncountedLineCount = lines.filter(isUncountedLine).length;
  const checkedCount = lines.length - uncountedLineCount;
  const barColor = uncountedLineCount === 0 ? colors.success : colors.primary;
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="bodyMedium" style={styles.title}>
          {t('deliveries.verify.progress', { checkedCount, count: lines.length })}
        </AppText>
        {uncountedLineCount > 0 && (
          <LinkButton label={t('deliveries.verify.restAsSent')} onPress={countRemainingLines} />
        )}
        {undoBulkCount && <LinkButton label={t('common.undo')} onPress={undoBulkCount} />}
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={{ flex: checkedCount, backgroundColor: barColor }} />
        <View style={{ flex: uncountedLineCount }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: SPACING.md },
  title: { flexGrow: 1, flexShrink: 1 },
  track: { height: 6, flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
});
