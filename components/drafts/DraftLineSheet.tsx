import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarcodeForm } from '@/components/barcodes/BarcodeForm';
import { Button } from '@/components/buttons/Button';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LineForm, type LineValues } from '@/components/deliveries/LineForm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Sheet } from '@/components/sheets/Sheet';
import { SPACING } from '@/constants/layout';
import { MAX_DELIVERY_LINE_COUNT } from '@/constants/limits';
import { useDevice } from '@/context/DeviceContext';
import { useShowToast } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/store/hooks';
import { lineDeleted, lineSaved } from '@/store/slices/draftsSlice';
import type { Draft, DraftLine } from '@/types/drafts';
import { findLineTarget, type LineTarget } from '@/utils/drafts';
import { t } from '@/utils/locale';
import { UNITS } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';

interface DraftLineSheetProps {
  draft: Draft;
  /** If this is undefined, the sheet first asks for a barcode. */
  initialTarget: LineTarget | undefined;
  onClose: () => void;
}

export function DraftLineSheet({ draft, initialTarget, onClose }: DraftLineSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { generateId } = useDevice();
  const [target, setTarget] = useState(initialTarget);
  const { id: draftId, lines } = draft;
  const title = t(target?.line ? 'drafts.editLine' : 'drafts.newLine');
  useAnnouncement(target && joinDetails(title, target.line?.productName ?? target.barcode));

  if (!target) {
    return (
      <Sheet title={t('drafts.typeBarcode')} onClose={onClose}>
        <BarcodeForm onSubmit={(barcode) => setTarget(findLineTarget(draft, barcode))} />
      </Sheet>
    );
  }

  const { barcode, line } = target;
  const productLines = lines.filter((candidate) => candidate.barcode === barcode);

  function saveLine({ quantity, ...values }: LineValues): void {
    const id = line?.id ?? generateId();
    dispatch(lineSaved({ draftId, line: { ...values, id, barcode, qtySent: quantity } }));
    onClose();
  }

  function deleteLine(deletedLine: DraftLine): void {
    const lineIndex = lines.findIndex(({ id }) => id === deletedLine.id);
    dispatch(lineDeleted({ draftId, lineId: deletedLine.id }));
    onClose();
    showToast(t('drafts.lineDeleted', { product: deletedLine.productName ?? barcode }), {
      label: t('common.undo'),
      onPress: () => dispatch(lineSaved({ draftId, line: deletedLine, lineIndex })),
    });
  }

  if (!line && lines.length >= MAX_DELIVERY_LINE_COUNT) {
    return (
      <Sheet onClose={onClose}>
        <EmptyState
          icon="package-variant-closed"
          tone="warning"
          title={t('drafts.lineLimitTitle')}
          message={t('drafts.lineLimitMessage')}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <LineForm
        key={line?.id}
        barcode={barcode}
        initialValues={line && { ...line, quantity: line.qtySent }}
        usedUnits={productLines.filter(({ id }) => id !== line?.id).map(({ unit }) => unit)}
        submitLabel={t(line ? 'common.save' : 'drafts.addLine')}
        onSubmit={saveLine}
      />
      {line && (
        <View style={styles.actions}>
          <LinkButton label={t('drafts.deleteLine')} onPress={() => deleteLine(line)} />
          <LinkButton
            label={t('drafts.addOtherUnit')}
            isDisabled={productLines.length >= UNITS.length}
            onPress={() => setTarget({ barcode })}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: SPACING.xl,
    padding: SPACING.md,
  },
});
