import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { GradientCard } from '@/components/cards/GradientCard';
import type { Stat } from '@/components/cards/StatRow';
import { Avatar } from '@/components/icons/Avatar';
import { FieldLayout } from '@/components/inputs/FieldLayout';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { AppText } from '@/components/text/AppText';
import type { GradientName } from '@/constants/colors';
import { useRole } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { Delivery, DeliveryStatus, Role } from '@/types/api';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatDecimal } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { DeliveryRow } from './DeliveryRow';

const GRADIENT_BY_STATUS: Record<DeliveryStatus, GradientName> = {
  submitted: 'neutral',
  verified: 'success',
  discrepancy: 'brand',
};

function describeStatus({ status, discrepancyCount, canVerify }: Delivery, role: Role): string {
  if (status !== 'submitted') return t('deliveries.outcome', { count: discrepancyCount });
  if (canVerify) return t('deliveries.detail.waitingForYou');
  return t(role === 'manager' ? 'errors.OWN_DELIVERY' : 'deliveries.detail.waitingForManager');
}

function buildStats({ lineCount, discrepancyCount }: Delivery): Stat[] {
  return [
    { label: t('deliveries.detail.lines'), value: formatDecimal(lineCount) },
    { label: t('deliveries.detail.asSent'), value: formatDecimal(lineCount - discrepancyCount) },
    { label: t('deliveries.detail.differences'), value: formatDecimal(discrepancyCount) },
  ];
}

interface ActorRowProps {
  action: 'recordedBy' | 'verifiedBy';
  name: string;
  instant: string;
}

function ActorRow({ action, name, instant }: ActorRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={t(`deliveries.detail.${action}`, { name })}
      subtitle={joinDetails(formatDate(instant, 'mediumWithYear'), formatTime(instant))}
    />
  );
}

/** Everything about a delivery except its lines. */
export function DeliveryOverview({ delivery }: { delivery: Delivery }): ReactNode {
  const role = useRole();
  const { today } = useCalendar();
  const { status, note, verifiedByName, verifiedAt, correctedDelivery, corrections } = delivery;

  return (
    <>
      <GradientCard
        gradient={GRADIENT_BY_STATUS[status]}
        stats={status === 'discrepancy' ? buildStats(delivery) : undefined}
      >
        <View>
          <AppText variant="title" color="onGradient">
            {t(`deliveries.status.${status}`)}
          </AppText>
          <AppText color="onGradient">{describeStatus(delivery, role)}</AppText>
        </View>
      </GradientCard>
      <Card variant="rows">
        <ActorRow
          action="recordedBy"
          name={delivery.createdByName}
          instant={delivery.submittedAt}
        />
        {verifiedByName && verifiedAt && (
          <ActorRow action="verifiedBy" name={verifiedByName} instant={verifiedAt} />
        )}
        {note !== '' && (
          <FieldLayout label={t('common.note')}>
            <AppText>{note}</AppText>
          </FieldLayout>
        )}
      </Card>
      {correctedDelivery && (
        <Section title={t('deliveries.detail.corrects')}>
          <DeliveryRow delivery={correctedDelivery} today={today} />
        </Section>
      )}
      {corrections.length > 0 && (
        <Section title={t('deliveries.detail.corrections')}>
          {corrections.map((correction) => (
            <DeliveryRow key={correction.id} delivery={correction} today={today} />
          ))}
        </Section>
      )}
    </>
  );
}
