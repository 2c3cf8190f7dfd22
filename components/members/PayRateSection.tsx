import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Section } from '@/components/lists/Section';
import { Sheet } from '@/components/sheets/Sheet';
import type { MemberDetail } from '@/types/api';
import { isValidDate } from '@/utils/dateRanges';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

import { PayRateForm } from './PayRateForm';
import { PayRateRow } from './PayRateRow';

/** The route param `rateFrom` opens the rate form on that date. */
export function PayRateSection({ member }: { member: MemberDetail }): ReactNode {
  const { rateFrom = '' } = useLocalSearchParams<{ rateFrom?: string }>();
  const [formDate, setFormDate] = useState(isValidDate(rateFrom) ? rateFrom : undefined);
  const closeForm = (): void => setFormDate(undefined);

  return (
    <>
      <Section
        title={t('team.pay.heading')}
        action={
          <LinkButton label={t('team.pay.change')} onPress={() => setFormDate(member.today)} />
        }
      >
        {member.payRates.map((payRate) => (
          <PayRateRow key={payRate.effectiveFrom ?? 'first'} member={member} payRate={payRate} />
        ))}
      </Section>
      {formDate !== undefined && (
        <Sheet
          title={t('team.pay.changeTitle', { name: getFirstName(member.displayName) })}
          onClose={closeForm}
        >
          <PayRateForm member={member} initialDate={formDate} onSaved={closeForm} />
        </Sheet>
      )}
    </>
  );
}
