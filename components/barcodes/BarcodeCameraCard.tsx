import { useState, type ReactNode } from 'react';

import { CameraCard } from '@/components/camera/CameraCard';
import { useDevice } from '@/context/DeviceContext';
import { readProductBarcodes } from '@/utils/barcodes';
import { createFrameFilter } from '@/utils/frameFilter';
import { t } from '@/utils/locale';

interface BarcodeCameraCardProps {
  /** Stops the reports. The camera keeps running, because a restart would delay the next scan. */
  isPaused?: boolean;
  /** Receives a normalized product barcode, once for each time that it comes into view. */
  onBarcodeScanned: (barcode: string) => void;
}

export function BarcodeCameraCard({
  isPaused = false,
  onBarcodeScanned,
}: BarcodeCameraCardProps): ReactNode {
  const { playHaptic } = useDevice();
  const [filterFrame] = useState(createFrameFilter);

  function handleFrame(scannedTexts: string[]): void {
    const codes = readProductBarcodes(scannedTexts);
    const barcode = filterFrame({ codes, timeMs: Date.now(), isPaused });
    if (barcode === undefined) return;
    playHaptic('success');
    onBarcodeScanned(barcode);
  }

  return <CameraCard formats="all" hint={t('drafts.barcodeHint')} onCodesScanned={handleFrame} />;
}
