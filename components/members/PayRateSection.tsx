import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Section } from '@/components/lists/Section';
import { Sheet } from '@/components/sheets/Sheet';
import type { MemberDetail } from '@/types/api';
import { t } from '@/utils/locale';
import { getFirstName } from '@/utils/text';

import { PayRateForm } from './PayRateForm';
import { PayRateRow } from './PayRateRow';

export function PayRateSection({ member }: { member: MemberDetail }): ReactNode {
  const [isChanging, setIsChanging] = useState(false);
  return (
    <>
      <Section
        title={t('team.pay.heading')}
        action={<LinkButton label={t('team.pay.change')} onPress={() => setIsChanging(true)} />}
      >
        {member.payRates.map((payRate) => (
          <PayRateRow key={payRate.effectiveFrom ?? 'first'} member={member} payRate={payRate} />
        ))}
      </Section>
      {isChanging && (
        <Sheet
          title={t('team.pay.changeTitle', { name: getFirstName(member.displayName) })}
          onClose={() => setIsChanging(false)}
        >
          <PayRateForm member={member} onSaved={() => setIsChanging(false)} />
        </Sheet>
      )}
    </>
  );
}
