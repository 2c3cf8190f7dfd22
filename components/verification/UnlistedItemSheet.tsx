import { useState, type ReactNode } from 'react';

import { BarcodeForm } from '@/components/barcodes/BarcodeForm';
import { Button } from '@/components/buttons/Button';
import { LineForm } from '@/components/deliveries/LineForm';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/sheets/Sheet';
import { MAX_DELIVERY_LINE_COUNT } from '@/constants/limits';
import type { UnlistedLine } from '@/types/api';
import { t } from '@/utils/locale';
import { UNITS } from '@/utils/quantities';
import type { VerificationLine } from '@/utils/verification';

interface UnlistedItemSheetProps {
  lines: VerificationLine[];
  /** If this is undefined, the sheet first asks for a barcode. */
  scannedBarcode: string | undefined;
  onAdd: (line: UnlistedLine) => void;
  onClose: () => void;
}

export function UnlistedItemSheet({
  lines,
  scannedBarcode,
  onAdd,
  onClose,
}: UnlistedItemSheetProps): ReactNode {
  const [barcode, setBarcode] = useState(scannedBarcode);
  const usedUnits = lines.filter((line) => line.barcode === barcode).map(({ unit }) => unit);

  function renderRefusal(message: string): ReactNode {
    return (
      <>
        <Banner tone="warning" message={message} />
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      </>
    );
  }

  function renderStep(): ReactNode {
    if (lines.length >= MAX_DELIVERY_LINE_COUNT) return renderRefusal(t('errors.TOO_MANY_LINES'));
    if (usedUnits.length === UNITS.length) return renderRefusal(t('errors.PRODUCT_ALREADY_LISTED'));
    if (barcode === undefined) return <BarcodeForm onSubmit={setBarcode} />;
    return (
      <>
        {usedUnits.length > 0 && (
          <Banner tone="info" message={t('deliveries.verify.alreadyListed')} />
        )}
        <LineForm
          barcode={barcode}
          usedUnits={usedUnits}
          submitLabel={t('deliveries.verify.addItem')}
          onSubmit={({ quantity, ...product }) => {
            onAdd({ ...product, barcode, qtyReceived: quantity });
            onClose();
          }}
        />
      </>
    );
  }

  return (
    <Sheet title={t('deliveries.verify.addUnlisted')} onClose={onClose}>
      {renderStep()}
    </Sheet>
  );
}
