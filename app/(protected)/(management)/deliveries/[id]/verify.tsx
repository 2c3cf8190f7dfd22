import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { VerificationEditor } from '@/components/verification/VerificationEditor';
import { VerificationHeader } from '@/components/verification/VerificationHeader';
import { VerificationOutcome } from '@/components/verification/VerificationOutcome';
import { useGetDeliveryQuery, type Delivery } from '@/store/api/generatedApi';

export default function VerifyDeliveryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetDeliveryQuery({ id });
  // The reply to the confirmation arrives before the query has refetched.
  const [confirmedDelivery, setConfirmedDelivery] = useState<Delivery>();
  const delivery = confirmedDelivery ?? query.currentData;

  if (delivery?.canVerify) {
    return <VerificationEditor delivery={delivery} onConfirmed={setConfirmedDelivery} />;
  }

  return (
    <Screen header={<VerificationHeader delivery={delivery} />}>
      <QueryContent
        query={{ ...query, currentData: delivery }}
        skeleton={
          <>
            <Skeleton height={72} />
            <ListSkeleton />
          </>
        }
      >
        {(loadedDelivery) => <VerificationOutcome delivery={loadedDelivery} />}
      </QueryContent>
    </Screen>
  );
}
