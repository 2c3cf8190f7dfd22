import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { useDevice } from '@/context/DeviceContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DecimalRules } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { stepQuantity } from '@/utils/quantities';

import { BaseTextInput } from './BaseTextInput';

const BLANK_PLACEHOLDER = '?';

interface StepperProps {
  /** For screen readers. */
  label: string;
  /** The field's text, which `readDecimal` converts. */
  value: string;
  rules: DecimalRules;
  /** While `value` is blank, plus gives this text, and minus gives one less. */
  startValue?: string;
  onChange: (value: string) => void;
}

function StepButton({
  step,
  label,
  value,
  rules,
  startValue = '',
  onChange,
}: StepperProps & { step: 1 | -1 }): ReactNode {
  const { playHaptic } = useDevice();
  const isIncrement = step > 0;
  const nextValue =
    isIncrement && startValue && !value
      ? startValue
      : stepQuantity(value || startValue, step, rules);

  return (
    <IconButton
      icon={isIncrement ? 'plus' : 'minus'}
      label={t(`deliveries.quantity.${isIncrement ? 'increase' : 'decrease'}`, { label })}
      isDisabled={nextValue === undefined}
      onPress={() => {
        playHaptic('selection');
        onChange(nextValue ?? value);
      }}
    />
  );
}

/** The stepper of a list row. Rows are recycled, so it has a button in place of a text input. */
export function CompactQuantityStepper({
  onPressValue,
  ...stepperProps
}: StepperProps & { onPressValue: () => void }): ReactNode {
  const colors = useColors();
  const { label, value } = stepperProps;
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <StepButton {...stepperProps} step={-1} />
      <Touchable
        aria-label={`${label}: ${value || t('deliveries.quantity.blank')}`}
        onPress={onPressValue}
        style={styles.valueButton}
      >
        <AppText variant="figure" color={value ? 'text' : 'textMuted'} align="center">
          {value || BLANK_PLACEHOLDER}
        </AppText>
      </Touchable>
      <StepButton {...stepperProps} step={1} />
    </View>
  );
}

interface QuantityStepperProps
  extends StepperProps, Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  error?: string;
}

/** A form's quantity field, of full width. It stands alone, outside a FieldGroup. */
export function QuantityStepper({
  error,
  autoFocus,
  onSubmitEditing,
  ...stepperProps
}: QuantityStepperProps): ReactNode {
  const colors = useColors();
  const { label, value, onChange } = stepperProps;
  const borderColor = error ? colors.danger : colors.border;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View
        style={[styles.track, styles.fieldTrack, { backgroundColor: colors.surface, borderColor }]}
      >
        <StepButton {...stepperProps} step={-1} />
        <View style={styles.value}>
          <AppText
            {...FIXED_TEXT_PROPS}
            aria-hidden
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            align="center"
          >
            {label}
          </AppText>
          <BaseTextInput
            aria-label={label}
            value={value}
            placeholder={BLANK_PLACEHOLDER}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            autoFocus={autoFocus}
            maxFontSizeMultiplier={TEXT_VARIANTS.title.maxScale}
            onChangeText={onChange}
            onSubmitEditing={onSubmitEditing}
            style={styles.input}
          />
        </View>
        <StepButton {...stepperProps} step={1} />
      </View>
      {error && (
        <AppText role="alert" variant="caption" color="danger" align="center">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.full },
  valueButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  field: { gap: SPACING.xs },
  fieldTrack: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
  },
  value: { flex: 1 },
  input: {
    width: '100%',
    marginVertical: -SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_VARIANTS.title.fontFamily,
    fontSize: TEXT_VARIANTS.title.fontSize,
    textAlign: 'center',
  },
});
