import type { ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/icons/IconTile';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import type { Draft, DraftLine } from '@/types/drafts';
import { t } from '@/utils/locale';
import { formatQuantity } from '@/utils/quantities';

interface DraftLineListProps {
  draft: Draft;
  emptyState?: ReactNode;
  /** The list is read-only without these. */
  onPressLine?: (line: DraftLine) => void;
  onPressNote?: () => void;
}

/** Lists the newest line first, where it is next to the camera. */
export function DraftLineList({
  draft: { lines, note, correctedDelivery },
  emptyState,
  onPressLine,
  onPressNote,
}: DraftLineListProps): ReactNode {
  const highlightedLineId = onPressLine && lines.at(-1)?.id;
  const title = t('deliveries.lineCount', { count: lines.length });
  const action = onPressNote && !note && (
    <LinkButton label={t('common.addNote')} onPress={onPressNote} />
  );

  return (
    <GroupedList
      // A new line resets the scroll offset, which brings that line into view.
      key={highlightedLineId}
      header={
        <>
          {correctedDelivery && (
            <Banner tone="info" message={t('drafts.correctionOf', correctedDelivery)} />
          )}
          {note !== '' && (
            <Card variant="rows">
              <ListRow
                leading={<IconTile icon="note-text-outline" tone="warning" />}
                title={t('common.note')}
                subtitle={note}
                onPress={onPressNote}
              />
            </Card>
          )}
        </>
      }
      groups={[{ key: 'lines', header: { title, action }, items: [...lines].reverse() }]}
      renderItem={(line) => (
        <ListRow
          leading={
            <IconTile icon="barcode" tone={line.id === highlightedLineId ? 'success' : 'neutral'} />
          }
          title={line.productName ?? t('drafts.unnamedProduct')}
          subtitle={line.barcode}
          value={formatQuantity(line.qtySent, line.unit)}
          onPress={onPressLine && (() => onPressLine(line))}
        />
      )}
      emptyState={emptyState}
    />
  );
}
