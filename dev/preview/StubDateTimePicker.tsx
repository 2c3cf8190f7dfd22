import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { DateTimePickerProps } from '@/services/device/types';

export function StubDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [pickedValue, setPickedValue] = useState(value);
  return createPortal(
    <form className="preview-panel" action={() => onConfirm(pickedValue)}>
      <input
        aria-label="Stub picker"
        type={mode}
        required
        max={maximumDate}
        value={pickedValue}
        onChange={(event) => setPickedValue(event.target.value)}
      />
      <button>OK</button>
      <button type="button" onClick={onCancel}>
        Cancel
      </button>
    </form>,
    document.body,
  );
}
