import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/inputs/TextField';
import { AppText } from '@/components/text/AppText';
import { useProfile } from '@/hooks/useProfile';
import { formatDecimalInput } from '@/utils/decimalInput';
import { t } from '@/utils/locale';
import { getCurrencySign } from '@/utils/numberFormat';

export function HourlyRateField(fieldProps: Omit<TextFieldProps, 'label'>): ReactNode {
  const { currency } = useProfile().organisation;
  return (
    <TextField
      label={t('team.pay.hourlyRate')}
      placeholder={formatDecimalInput('0.00')}
      inputMode="decimal"
      trailing={
        <AppText variant="note" color="textMuted">
          {t('team.pay.unit', { currency: getCurrencySign(currency) })}
        </AppText>
      }
      {...fieldProps}
    />
  );
}
