import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/sheets/Sheet';
import type { Verification } from '@/hooks/verification/useVerification';
import { t } from '@/utils/locale';
import { getLineTitle, isUnlistedLine, type VerificationLine } from '@/utils/verification';

import { ReceiptForm, type ReceiptField } from './ReceiptForm';

interface ReceiptSheetProps {
  verification: Verification;
  line: VerificationLine;
  focusedField: ReceiptField;
  onClose: () => void;
}

export function ReceiptSheet({
  verification,
  line,
  focusedField,
  onClose,
}: ReceiptSheetProps): ReactNode {
  return (
    <Sheet title={getLineTitle(line)} onClose={onClose}>
      <ReceiptForm
        line={line}
        focusedField={focusedField}
        onSubmit={(receipt) => {
          verification.updateLine(line.id, receipt);
          onClose();
        }}
      />
      {isUnlistedLine(line) && (
        <Button
          label={t('deliveries.verify.removeItem')}
          variant="danger"
          onPress={() => {
            verification.removeUnlistedLine(line.id);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
