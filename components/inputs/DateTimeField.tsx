import { useState, type ReactNode } from 'react';

import { useIsDark } from '@/context/ColorSchemeContext';
import { useDevice } from '@/context/DeviceContext';
import type { DateTimePickerProps } from '@/services/device/types';
import { formatDate, formatTimeOfDay } from '@/utils/dateFormat';

import { PickerField } from './PickerField';

interface DateTimeFieldProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'> {
  label: string;
  /** Replaces the formatted `value`. */
  valueText?: string;
  trailing?: ReactNode;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  label,
  valueText,
  trailing,
  error,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useDevice();
  const isDark = useIsDark();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mode, value } = pickerProps;

  return (
    <>
      <PickerField
        label={label}
        valueText={
          valueText ??
          (mode === 'date' ? formatDate(value, 'mediumWithYear') : formatTimeOfDay(value))
        }
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        trailing={trailing}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          isDark={isDark}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
