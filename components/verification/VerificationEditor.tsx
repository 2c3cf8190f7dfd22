import { useCallback, useState, type ReactNode } from 'react';

import { BarcodeCameraCard } from '@/components/barcodes/BarcodeCameraCard';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { GroupedList, type ListGroup } from '@/components/lists/GroupedList';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLineFinder } from '@/hooks/verification/useLineFinder';
import { useVerification } from '@/hooks/verification/useVerification';
import type { Delivery } from '@/types/api';
import { t } from '@/utils/locale';
import {
  findScannedLine,
  getLineTitle,
  hasDiscrepancy,
  type VerificationLine,
} from '@/utils/verification';

import { FinderButtons } from './FinderButtons';
import { ProgressCard } from './ProgressCard';
import type { ReceiptField } from './ReceiptForm';
import { ReceiptSheet } from './ReceiptSheet';
import { SummarySheet } from './SummarySheet';
import { UnlistedItemSheet } from './UnlistedItemSheet';
import { VerificationFooter } from './VerificationFooter';
import { VerificationHeader } from './VerificationHeader';
import { VerificationRow } from './VerificationRow';

/** A longer delivery also offers a search, and a jump to its first uncounted line. */
const MAX_SHORT_LINE_COUNT = 8;
/** In a shorter layout, the progress card scrolls with the lines and the banners are omitted. */
const MIN_FULL_LAYOUT_HEIGHT = 500;

type OpenSheet =
  | { name: 'receipt'; line: VerificationLine; focusedField: ReceiptField }
  | { name: 'unlistedItem'; scannedBarcode?: string }
  | { name: 'summary' };

interface VerificationEditorProps {
  delivery: Delivery;
  onConfirmed: (delivery: Delivery) => void;
}

/** Gives each differing line an outlined card. The groups share a key, so row keys are stable. */
function groupLines(lines: VerificationLine[], title?: string): ListGroup<VerificationLine>[] {
  const groups: ListGroup<VerificationLine>[] = [];
  for (const line of lines) {
    const lastGroup = groups.at(-1);
    if (hasDiscrepancy(line)) groups.push({ key: 'lines', items: [line], outlineColor: 'danger' });
    else if (lastGroup && !lastGroup.outlineColor) lastGroup.items.push(line);
    else groups.push({ key: 'lines', items: [line] });
  }
  if (title && groups[0]) groups[0].header = { title };
  return groups;
}

export function VerificationEditor({ delivery, onConfirmed }: VerificationEditorProps): ReactNode {
  const verification = useVerification(delivery);
  const { lines } = verification;
  const finder = useLineFinder(lines);
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const editLine = useCallback(
    (line: VerificationLine, focusedField: ReceiptField) =>
      setSheet({ name: 'receipt', line, focusedField }),
    [],
  );
  const highlightedLine = lines.find(({ id }) => id === finder.highlightedLineId);
  useAnnouncement(highlightedLine && getLineTitle(highlightedLine));

  function handleBarcode(scannedBarcode: string): void {
    const line = findScannedLine(lines, scannedBarcode);
    if (line) finder.showLine(line.id);
    else setSheet({ name: 'unlistedItem', scannedBarcode });
  }

  const isShortLayout = useLayoutSize().height < MIN_FULL_LAYOUT_HEIGHT;
  const isCompact = isShortLayout || finder.mode !== undefined;
  const isLong = lines.length > MAX_SHORT_LINE_COUNT;
  const progressCard = <ProgressCard verification={verification} />;
  const addButton = (
    <Button
      label={t('deliveries.verify.addUnlisted')}
      icon="plus"
      variant="text"
      onPress={() => setSheet({ name: 'unlistedItem' })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <VerificationHeader delivery={delivery}>
            <FinderButtons finder={finder} hasSearch={isLong} />
          </VerificationHeader>
          {finder.mode === 'camera' && (
            <BarcodeCameraCard isPaused={sheet !== undefined} onBarcodeScanned={handleBarcode} />
          )}
          {finder.mode === 'search' && (
            <SearchField
              label={t('deliveries.verify.search')}
              value={finder.searchText}
              autoFocus
              onChange={finder.setSearchText}
            />
          )}
          {!isCompact && progressCard}
        </>
      }
      footer={
        <VerificationFooter
          lines={lines}
          isCompact={isCompact}
          onShowLine={isLong ? finder.showLine : undefined}
          onConfirm={() => setSheet({ name: 'summary' })}
        />
      }
    >
      <GroupedList
        key={finder.listKey}
        header={isCompact && finder.mode !== 'search' && progressCard}
        groups={[
          ...groupLines(finder.leadingLines),
          ...groupLines(finder.precedingLines, t('deliveries.verify.earlierLines')),
        ]}
        renderItem={(line) => (
          <VerificationRow
            {...line}
            isHighlighted={line.id === finder.highlightedLineId}
            onChange={verification.updateLine}
            onEdit={editLine}
          />
        )}
        footer={
          <>
            <AppText variant="caption" color="textMuted" align="center">
              {t('deliveries.verify.hint')}
            </AppText>
            {addButton}
          </>
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('deliveries.verify.noMatchesTitle')}
            message={t('deliveries.verify.noMatchesMessage')}
          >
            {addButton}
          </EmptyState>
        }
      />
      {sheet?.name === 'receipt' && (
        <ReceiptSheet {...sheet} verification={verification} onClose={closeSheet} />
      )}
      {sheet?.name === 'unlistedItem' && (
        <UnlistedItemSheet
          lines={lines}
          scannedBarcode={sheet.scannedBarcode}
          onAdd={(line) => finder.showLine(verification.addUnlistedLine(line))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'summary' && (
        <SummarySheet
          delivery={delivery}
          lines={lines}
          onConfirmed={onConfirmed}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
