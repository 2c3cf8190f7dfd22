import { Decimal } from 'decimal.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import type { CorrectionRequestDetail } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

type WageChange = NonNullable<CorrectionRequestDetail['wageChange']>;

export function WageChangeCard({ wageChange }: { wageChange: WageChange }): ReactNode {
  const { currency } = useProfile().organisation;
  const { before, after, difference } = wageChange;
  const plusSign = new Decimal(difference).greaterThan(0) ? '+' : '';

  return (
    <GradientCard gradient="neutral">
      <View accessible>
        <AppText variant="caption" color="onGradient">
          {t('corrections.wageEffect')}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="title" color="onGradient">
            {plusSign + formatMoney(difference, currency)}
          </AppText>
          <AppText variant="note" color="onGradient">
            {t('corrections.wageChange', {
              before: formatMoney(before, currency),
              after: formatMoney(after, currency),
            })}
          </AppText>
        </View>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
