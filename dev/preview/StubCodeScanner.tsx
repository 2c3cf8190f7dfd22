import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { CodeScannerProps } from '@/services/device/types';
import { useAppSelector } from '@/store/hooks';

import { listSampleCodes, type SampleCode } from './sampleCodes';

/** A real camera reports a code on several consecutive frames. */
const FRAME_COUNT = 3;

export function StubCodeScanner({
  formats,
  isActive,
  isTorchOn,
  onCodesScanned,
}: CodeScannerProps): ReactNode {
  const stores = useAppSelector((state) => state.offlineCache.stores);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [typedText, setTypedText] = useState('');

  function emitFrames(text: string): void {
    setIsPanelOpen(false);
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) onCodesScanned([text]);
  }

  function scanSample({ getText }: SampleCode): void {
    Promise.resolve(getText()).then(emitFrames, (error: Error) => alert(error.message));
  }

  const panel = (
    <form className="preview-panel" action={() => emitFrames(typedText)}>
      <input
        aria-label="Stub scanner"
        placeholder="Type a code and press Enter"
        autoFocus
        value={typedText}
        onChange={(event) => setTypedText(event.target.value)}
      />
      {listSampleCodes(stores ?? [], formats).map((sample) => (
        <button key={sample.label} type="button" onClick={() => scanSample(sample)}>
          {sample.label}
        </button>
      ))}
    </form>
  );

  return (
    <div className="preview-camera" data-torch={isTorchOn}>
      {isActive &&
        createPortal(
          <>
            <button className="preview-scan-toggle" onClick={() => setIsPanelOpen(!isPanelOpen)}>
              Simulate a scan
            </button>
            {isPanelOpen && panel}
          </>,
          document.body,
        )}
    </div>
  );
}
