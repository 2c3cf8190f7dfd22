import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useCalendar } from '@/hooks/useTime';
import type { Delivery } from '@/types/api';
import { formatRecentTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { getFirstName, joinDetails } from '@/utils/text';

interface VerificationHeaderProps {
  /** Undefined while it loads. */
  delivery: Delivery | undefined;
  children?: ReactNode;
}

export function VerificationHeader({ delivery, children }: VerificationHeaderProps): ReactNode {
  const { today } = useCalendar();
  const subtitle =
    delivery &&
    joinDetails(
      t('deliveries.number', { number: delivery.number }),
      getFirstName(delivery.createdByName),
      formatRecentTime(delivery.submittedAt, today),
    );
  return (
    <ScreenHeader title={t('deliveries.verify.title')} subtitle={subtitle}>
      {children}
    </ScreenHeader>
  );
}
