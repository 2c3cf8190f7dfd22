import { useEffect, type ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useOpenNewDraft } from '@/hooks/drafts/useOpenNewDraft';
import { useGetDeliveryQuery } from '@/store/api/generatedApi';
import { startCorrectionDraft } from '@/store/thunks/draftThunks';
import { t } from '@/utils/locale';

/** Loads a delivery, then replaces the route with the draft that corrects it. */
export function CorrectionLoader({ deliveryId }: { deliveryId: string }): ReactNode {
  const openNewDraft = useOpenNewDraft();
  const query = useGetDeliveryQuery({ id: deliveryId });
  const delivery = query.currentData;

  useEffect(() => {
    if (delivery) openNewDraft(startCorrectionDraft(delivery));
  }, [delivery, openNewDraft]);

  return (
    <Screen header={<ScreenHeader title={t('drafts.correctionTitle')} />}>
      <QueryContent query={query}>{() => <ListSkeleton />}</QueryContent>
    </Screen>
  );
}
