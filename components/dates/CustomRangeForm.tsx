import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { Section } from '@/components/lists/Section';
import type { DateRange } from '@/types/dates';
import { findDateRangeError } from '@/utils/dateRanges';
import { t } from '@/utils/locale';

interface CustomRangeFormProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  const errorKey = findDateRangeError(range);
  return (
    <>
      <Section title={t('dates.customRange')}>
        <DateTimeField
          mode="date"
          label={t('dates.firstDay')}
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
        />
        <DateTimeField
          mode="date"
          label={t('dates.lastDay')}
          value={range.to}
          error={errorKey && t(errorKey)}
          onChange={(to) => setRange({ ...range, to })}
        />
      </Section>
      <Button
        label={t('dates.applyRange')}
        isDisabled={errorKey !== undefined}
        onPress={() => onSubmit(range)}
      />
    </>
  );
}
