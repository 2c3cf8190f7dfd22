import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { CompactQuantityStepper } from '@/components/inputs/QuantityStepper';
import { AppText } from '@/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { FONTS, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { formatDecimalInput } from '@/utils/decimalInput';
import { readDecimal } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { describeDifference } from '@/utils/quantities';
import {
  describeSentQuantity,
  getLineTitle,
  getQuantityRules,
  hasDiscrepancy,
  type LineReceipt,
  type VerificationLine,
} from '@/utils/verification';

import type { ReceiptField } from './ReceiptForm';

const MIN_PRODUCT_WIDTH = 92;

interface VerificationRowProps extends VerificationLine {
  isHighlighted: boolean;
  onChange: (lineId: string, changes: Partial<LineReceipt>) => void;
  onEdit: (line: VerificationLine, field: ReceiptField) => void;
}

function FlagNoteButton({
  flagNote,
  onPress,
}: {
  flagNote: string;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={{ borderTopWidth: 1, borderColor: colors.border }}>
      <View style={styles.note}>
        {flagNote ? (
          <View style={styles.fill}>
            <AppText variant="caption" color="textMuted">
              {t('common.note')}
            </AppText>
            <AppText numberOfLines={3}>{flagNote}</AppText>
          </View>
        ) : (
          <AppText variant="label" color="textMuted" style={styles.fill}>
            {t('common.addNote')}
          </AppText>
        )}
        <Icon name={flagNote ? 'flag' : 'flag-outline'} color={flagNote ? 'danger' : 'textMuted'} />
      </View>
    </Touchable>
  );
}

/** The line's fields are separate props, so that `memo` skips the unchanged rows. */
export const VerificationRow = memo(function VerificationRow({
  isHighlighted,
  onChange,
  onEdit,
  ...line
}: VerificationRowProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { id, qtySent, qtyReceived, flagNote } = line;
  const product = getLineTitle(line);
  const rules = getQuantityRules(line);
  const isCounted = qtyReceived !== null;
  const difference = isCounted && describeDifference(qtySent, qtyReceived);

  return (
    <View style={isHighlighted && { backgroundColor: colors.infoContainer }}>
      <View style={styles.row}>
        {hasDiscrepancy(line) ? (
          <View style={styles.indicator}>
            <Icon name="alert-circle" color="danger" />
          </View>
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={isCounted}
            aria-label={t('deliveries.verify.arrivedAsSent', { product })}
            onPress={() => onChange(id, { qtyReceived: isCounted ? null : qtySent })}
            style={styles.indicator}
          >
            <Icon
              name={isCounted ? 'check-circle' : 'circle-outline'}
              color={isCounted ? 'success' : 'textMuted'}
            />
          </Touchable>
        )}
        <Touchable
          aria-selected={isHighlighted}
          onPress={() => onEdit(line, 'quantity')}
          style={[
            styles.fill,
            {
              minWidth: MIN_PRODUCT_WIDTH * Math.min(fontScale, TEXT_VARIANTS.bodyMedium.maxScale),
            },
          ]}
        >
          <View style={styles.text}>
            <AppText variant="bodyMedium">{product}</AppText>
            <AppText variant="caption" color="textMuted">
              {describeSentQuantity(line)}
              {difference && ' · '}
              {difference && (
                <AppText variant="caption" color="danger" style={styles.difference}>
                  {difference}
                </AppText>
              )}
            </AppText>
          </View>
        </Touchable>
        <CompactQuantityStepper
          label={t('deliveries.verify.receivedProduct', { product })}
          value={formatDecimalInput(qtyReceived ?? '')}
          startValue={formatDecimalInput(qtySent)}
          rules={rules}
          onChange={(text) => onChange(id, { qtyReceived: readDecimal(text, rules) })}
          onPressValue={() => onEdit(line, 'quantity')}
        />
      </View>
      {hasDiscrepancy(line) && (
        <FlagNoteButton flagNote={flagNote} onPress={() => onEdit(line, 'flagNote')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The stepper moves below the product if a long quantity or large text leaves too little room.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  indicator: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  fill: { flex: 1 },
  text: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  difference: { fontFamily: FONTS.bold },
  note: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
