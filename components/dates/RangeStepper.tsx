import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useCalendar } from '@/hooks/useTime';
import type { DateRange } from '@/types/dates';
import { formatRangeTitle, getAdjacentRange } from '@/utils/calendarRanges';
import { t } from '@/utils/locale';

interface RangeStepperProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** The title of a range on a gradient card, between the buttons for the adjacent ranges. */
export function RangeStepper({ range, onChange }: RangeStepperProps): ReactNode {
  const calendar = useCalendar();
  const renderButton = (direction: -1 | 1): ReactNode => (
    <Touchable
      aria-label={t(direction < 0 ? 'finance.previousRange' : 'finance.nextRange')}
      onPress={() => onChange(getAdjacentRange(range, direction, calendar))}
      style={styles.button}
    >
      <Icon name={direction < 0 ? 'chevron-left' : 'chevron-right'} color="onGradient" />
    </Touchable>
  );

  return (
    <View style={styles.row}>
      {renderButton(-1)}
      <AppText
        role="heading"
        variant="bodyMedium"
        color="onGradient"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {formatRangeTitle(range, calendar)}
      </AppText>
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch areas extend into the card's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -SPACING.lg,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
  button: { padding: SPACING.md, borderRadius: RADIUS.full },
});
