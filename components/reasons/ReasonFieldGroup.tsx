import type { ReactNode } from 'react';

import { ChipRow } from '@/components/buttons/ChipRow';
import { FilterChip } from '@/components/buttons/FilterChip';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { TextField } from '@/components/inputs/TextField';
import { AppText } from '@/components/text/AppText';
import { t } from '@/utils/locale';

const REASON_OPTIONS = {
  create: { choices: ['forgotToClockIn', 'noPhone', 'noCode'], hint: 'audit' },
  edit: { choices: ['forgotToClockOut', 'scannedLate', 'wrongStore'], hint: 'audit' },
  forceOut: { choices: ['forgotToClockOut', 'emergency', 'noPhone'], hint: 'audit' },
  void: { choices: ['scannedByMistake', 'duplicate', 'notWorked'], hint: 'audit' },
  requestShift: { choices: ['forgotToClockIn', 'noPhone', 'noCode'], hint: 'request' },
  requestEdit: { choices: ['forgotToClockOut', 'scannedLate', 'noPhone'], hint: 'request' },
  reject: { choices: ['timesAreRight', 'notScheduled', 'talkFirst'], hint: 'rejection' },
  reopen: { choices: ['missingShift', 'wrongRate', 'closedTooSoon'], hint: 'payPeriod' },
} as const;
export type ReasonAction = keyof typeof REASON_OPTIONS;

interface ReasonFieldGroupProps {
  action: ReasonAction;
  value: string;
  error: string | undefined;
  onChange: (reason: string) => void;
  /** Fields above the reason. */
  children?: ReactNode;
}

/** The reason for `action`, with its quick choices and a line on who will read it. */
export function ReasonFieldGroup({
  action,
  children,
  ...fieldProps
}: ReasonFieldGroupProps): ReactNode {
  const { choices, hint } = REASON_OPTIONS[action];
  const reasons = choices.map((choice) => t(`shiftEditor.reasons.${choice}`));
  return (
    <>
      <FieldGroup>
        {children}
        <TextField
          {...fieldProps}
          label={t('shiftEditor.reason')}
          placeholder={t('shiftEditor.reasonPlaceholder')}
          returnKeyType="done"
        />
      </FieldGroup>
      <ChipRow>
        {reasons.map((reason) => (
          <FilterChip
            key={reason}
            label={reason}
            isSelected={reason === fieldProps.value}
            onPress={() => fieldProps.onChange(reason)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption" color="textMuted" align="center">
        {t(`shiftEditor.reasonHints.${hint}`)}
      </AppText>
    </>
  );
}
