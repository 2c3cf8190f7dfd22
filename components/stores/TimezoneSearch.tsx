import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { FieldHint } from '@/components/inputs/FieldHint';
import { SearchField } from '@/components/inputs/SearchField';
import { Section } from '@/components/lists/Section';
import { OptionRow } from '@/components/sheets/OptionRow';
import { SPACING } from '@/constants/layout';
import { useStores } from '@/hooks/useStores';
import { useServerTimeMs } from '@/hooks/useTime';
import type { Timezone } from '@/types/api';
import { formatTime } from '@/utils/dateFormat';
import { getActiveLocale, t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';
import { findTimezone, formatUtcOffset, getTimezoneCity, searchTimezones } from '@/utils/timezones';
import { getWallClock } from '@/utils/wallClock';

const MAX_RESULT_COUNT = 25;
/** A constant height keeps the search field in position while the result count changes. */
const WINDOW_HEIGHT_RATIO = 0.85;

interface TimezoneSearchProps {
  timezones: Timezone[];
  selectedName: string;
  onSelect: (timezoneName: string) => void;
}

/** Until the user types, it suggests the selected zone, the phone's and those of the other stores. */
export function TimezoneSearch({
  timezones,
  selectedName,
  onSelect,
}: TimezoneSearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const stores = useStores();
  const nowMs = useServerTimeMs();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  const phoneTimezone = findTimezone(timezones, getActiveLocale().timezone);
  const suggestions = new Set([
    findTimezone(timezones, selectedName),
    phoneTimezone,
    ...stores.map((store) => findTimezone(timezones, store.timezone)),
  ]);
  const isSearching = searchText.trim() !== '';
  const results = isSearching
    ? searchTimezones(timezones, searchText)
    : [...suggestions].filter((timezone) => timezone !== undefined);

  return (
    <View style={{ minHeight, gap: SPACING.md }}>
      <SearchField
        label={t('stores.timezone.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {results.length === 0 ? (
        <View>
          <EmptyState
            icon="earth"
            title={t('stores.timezone.noMatchesTitle')}
            message={t('stores.timezone.noMatchesMessage')}
          />
        </View>
      ) : (
        <Section title={t(isSearching ? 'stores.timezone.results' : 'stores.timezone.suggested')}>
          {results.slice(0, MAX_RESULT_COUNT).map(({ name, country, utcOffsetMinutes }) => (
            <OptionRow
              key={name}
              title={joinDetails(getTimezoneCity(name), country)}
              subtitle={joinDetails(
                formatTime(getWallClock(nowMs, utcOffsetMinutes)),
                formatUtcOffset(utcOffsetMinutes),
                name === phoneTimezone?.name && t('stores.timezone.onThisPhone'),
              )}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          ))}
        </Section>
      )}
      {results.length > MAX_RESULT_COUNT && <FieldHint text={t('stores.timezone.moreResults')} />}
    </View>
  );
}
