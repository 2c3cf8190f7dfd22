import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { DraftEditorScreen } from '@/components/drafts/DraftEditorScreen';
import { QueuedDraftScreen } from '@/components/drafts/QueuedDraftScreen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDraft } from '@/hooks/drafts/useDrafts';
import { t } from '@/utils/locale';

export default function DraftScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draft, isSubmitted } = useDraft(id);

  if (!draft) {
    return (
      <Screen
        header={<ScreenHeader title={t('drafts.title')} />}
        footer={
          <Button label={t('drafts.listTitle')} onPress={() => router.replace('/my-deliveries')} />
        }
      >
        <EmptyState
          icon="package-variant-closed-remove"
          title={t('drafts.missingTitle')}
          message={t('drafts.missingMessage')}
        />
      </Screen>
    );
  }
  if (isSubmitted) return <Redirect href={`/deliveries/${draft.deliveryId}`} />;
  if (draft.status === 'queued') return <QueuedDraftScreen draft={draft} />;
  return <DraftEditorScreen key={draft.id} draft={draft} />;
}
