import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/feedback/StatusChip';
import { Icon } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';
import { describeDifference, formatQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';
import {
  describeSentQuantity,
  getLineTitle,
  hasDiscrepancy,
  type VerificationLine,
} from '@/utils/verification';

/** A read-only line: what was sent and, once it is counted, what was received. */
export function DeliveryLineRow({ line }: { line: VerificationLine }): ReactNode {
  const colors = useColors();
  const { productName, unit, qtySent, qtyReceived, flagged, flagNote } = line;
  const barcode = productName ? line.barcode : undefined;

  if (qtyReceived === null) {
    return (
      <ListRow
        leading={<IconTile icon="barcode" tone="neutral" />}
        title={getLineTitle(line)}
        subtitle={barcode}
        value={formatQuantity(qtySent, unit)}
      />
    );
  }

  const difference = describeDifference(qtySent, qtyReceived);
  return (
    <View>
      <ListRow
        title={getLineTitle(line)}
        subtitle={joinDetails(describeSentQuantity(line), barcode)}
        leading={
          hasDiscrepancy(line) ? (
            <Icon name="alert-circle" color="danger" />
          ) : (
            <Icon name="check-circle" color="success" />
          )
        }
        value={formatQuantity(qtyReceived, unit)}
        trailing={difference ? <StatusChip tone="danger" label={difference} /> : null}
      />
      {flagged && (
        <View style={[styles.flag, { backgroundColor: colors.background }]}>
          <Icon name="flag" size={18} color="danger" />
          <AppText variant="note" style={styles.flagNote}>
            {flagNote || t('deliveries.flagged')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  flagNote: { flex: 1 },
});
