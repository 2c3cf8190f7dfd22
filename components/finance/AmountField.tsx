import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/utils/locale';
import { formatDecimal, getCurrencyDecimalPlaces, getCurrencySign } from '@/utils/numberFormat';

import { BaseTextInput } from '../inputs/BaseTextInput';
import { FieldLayout } from '../inputs/FieldLayout';
import type { TextFieldProps } from '../inputs/TextField';
import { AppText } from '../text/AppText';

const { fontFamily, fontSize, maxScale } = TEXT_VARIANTS.title;

/** The large amount at the top of an entry. Belongs in a FieldGroup. */
export function AmountField({
  value,
  error,
  autoFocus,
  onChange,
}: Pick<TextFieldProps, 'value' | 'error' | 'autoFocus' | 'onChange'>): ReactNode {
  const { currency } = useProfile().organisation;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldLayout label={t('finance.amount')} error={error} isFocused={isFocused}>
      <View style={styles.row}>
        <AppText variant="title" color="textMuted">
          {getCurrencySign(currency)}
        </AppText>
        <BaseTextInput
          aria-label={t('finance.amount')}
          value={value}
          placeholder={formatDecimal(0, getCurrencyDecimalPlaces(currency))}
          inputMode="decimal"
          returnKeyType="done"
          autoFocus={autoFocus}
          maxFontSizeMultiplier={maxScale}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontFamily, fontSize },
});
