import { useEffect, useId, type ComponentProps, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DeviceAdapters } from '@/services/device/types';

/** The browser's own autofocus scrolls to a sheet that is still opening, and leaves it displaced. */
export function StubSheetTextInput({
  autoFocus,
  ...inputProps
}: ComponentProps<DeviceAdapters['SheetTextInput']>): ReactNode {
  const inputId = useId();
  useEffect(() => {
    if (autoFocus) document.getElementById(inputId)?.focus({ preventScroll: true });
  }, [autoFocus, inputId]);

  return <TextInput {...inputProps} id={inputId} />;
}
