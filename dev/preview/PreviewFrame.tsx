import type { PropsWithChildren, ReactNode } from 'react';

/** Holds the app at the size of a phone. preview.css gives it a phone's safe-area insets. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <div className="preview-frame">
      {children}
      <div className="preview-camera-cutout" />
      <div className="preview-home-indicator" />
    </div>
  );
}
