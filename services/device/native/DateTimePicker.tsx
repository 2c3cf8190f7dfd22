import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { getDateLanguageTag } from '@/utils/dateFormat';
import { getActiveLocale, t } from '@/utils/locale';
import { convertToPhoneDate, convertToPhoneTime, serializeDate } from '@/utils/wallClock';

import type { DateTimePickerProps } from '../types';

export function DateTimePicker({
  mode,
  value,
  maximumDate,
  isDark,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  // On iOS the picker opens where the keyboard is.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={mode === 'date' ? convertToPhoneDate(value) : convertToPhoneTime(value)}
      maximumDate={maximumDate ? convertToPhoneDate(maximumDate) : undefined}
      // On iOS, a locale would override the phone's 12 or 24 hour setting in the time picker.
      locale={mode === 'date' ? getDateLanguageTag() : undefined}
      is24Hour={getActiveLocale().uses24HourClock}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      pickerStyleIOS={styles.picker}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={(date) =>
        onConfirm(mode === 'date' ? serializeDate(date) : lightFormat(date, 'HH:mm'))
      }
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  // The native wheels have a fixed width.
  picker: { alignItems: 'center' },
});
