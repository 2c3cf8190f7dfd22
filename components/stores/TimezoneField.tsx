import { useState, type ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { PickerField } from '@/components/inputs/PickerField';
import { Sheet } from '@/components/sheets/Sheet';
import { useListTimezonesQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';
import { findTimezone, formatUtcOffset, getTimezoneCity } from '@/utils/timezones';

import { TimezoneSearch } from './TimezoneSearch';

interface TimezoneFieldProps {
  /** An IANA name. */
  value: string;
  error?: string;
  onChange: (timezoneName: string) => void;
}

export function TimezoneField({ value, error, onChange }: TimezoneFieldProps): ReactNode {
  const query = useListTimezonesQuery();
  const [isOpen, setIsOpen] = useState(false);
  const timezone = findTimezone(query.data?.timezones ?? [], value);
  const selectedName = timezone?.name ?? value;

  function selectTimezone(timezoneName: string): void {
    setIsOpen(false);
    onChange(timezoneName);
  }

  return (
    <>
      <PickerField
        label={t('stores.timezone.label')}
        valueText={joinDetails(
          getTimezoneCity(selectedName),
          timezone && formatUtcOffset(timezone.utcOffsetMinutes),
        )}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('stores.timezone.choose')} onClose={() => setIsOpen(false)}>
          <QueryContent query={query}>
            {({ timezones }) => (
              <TimezoneSearch
                timezones={timezones}
                selectedName={selectedName}
                onSelect={selectTimezone}
              />
            )}
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}
