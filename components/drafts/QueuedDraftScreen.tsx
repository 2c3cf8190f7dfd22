import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDraftStore } from '@/hooks/drafts/useDrafts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useAppDispatch } from '@/store/hooks';
import { draftQueued } from '@/store/slices/draftsSlice';
import type { Draft } from '@/types/drafts';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

import { DraftLineList } from './DraftLineList';
import { DraftStatusChip } from './DraftRow';

const BANNER_APPEARANCES = {
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  retrying: { tone: 'warning', icon: 'cloud-sync-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
} as const;

/** Read-only, because the server may have stored the draft without its reply arriving. */
export function QueuedDraftScreen({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const store = useDraftStore(draft);
  const onlineSyncState = draft.failureCode ? 'retrying' : 'sending';
  const syncState = useIsOnline() ? onlineSyncState : 'offline';
  const message = t(`drafts.syncStates.${syncState}`);
  useAnnouncement(message);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('drafts.title')} subtitle={store.name}>
            <DraftStatusChip status={draft.status} />
          </ScreenHeader>
          <Banner {...BANNER_APPEARANCES[syncState]} message={message} />
        </>
      }
      footer={
        <>
          {syncState === 'retrying' && (
            <Button
              label={t('drafts.retryNow')}
              icon="refresh"
              variant="secondary"
              onPress={() => dispatch(draftQueued({ draftId: draft.id }))}
            />
          )}
          <Button label={t('common.done')} onPress={navigateBack} />
        </>
      }
    >
      <DraftLineList draft={draft} />
    </Screen>
  );
}
