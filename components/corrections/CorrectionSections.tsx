import type { ReactNode } from 'react';

import { Section } from '@/components/lists/Section';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useListCorrectionRequestsQuery, type CorrectionRequest } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { countDaysBetween } from '@/utils/wallClock';

import { CorrectionRow } from './CorrectionRow';

const RECENT_REQUEST_COUNT = 2;
const RECENT_DAY_COUNT = 7;

function CorrectionSection({
  title,
  requests = [],
}: {
  title: string;
  requests?: CorrectionRequest[];
}): ReactNode {
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      {requests.map((request) => (
        <CorrectionRow key={request.id} request={request} />
      ))}
    </Section>
  );
}

export function ShiftCorrections({ shiftId }: { shiftId: string }): ReactNode {
  const { currentData } = useListCorrectionRequestsQuery({ shift: shiftId });
  return <CorrectionSection title={t('corrections.shiftSection')} requests={currentData?.items} />;
}

/** The member's newest requests that are pending or were answered recently. */
export function RecentCorrections(): ReactNode {
  const { member } = useProfile();
  const { today } = useCalendar();
  const { currentData } = useListCorrectionRequestsQuery({ member: member.id });
  const requests = currentData?.items
    .filter(
      ({ reviewedAt }) => !reviewedAt || countDaysBetween(reviewedAt, today) < RECENT_DAY_COUNT,
    )
    .slice(0, RECENT_REQUEST_COUNT);
  return <CorrectionSection title={t('corrections.recentSection')} requests={requests} />;
}
