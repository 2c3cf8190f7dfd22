/** A code that no frame has contained for this long has left the camera's view. */
const OUT_OF_VIEW_MS = 700;

interface CameraFrame {
  codes: string[];
  timeMs: number;
  isPaused: boolean;
}

/**
 * Creates a function that takes each camera frame, and returns a code once two consecutive frames
 * contain it. The codes of that frame are not returned again until they have left the view.
 */
export function createFrameFilter(): (frame: CameraFrame) => string | undefined {
  const lastSeenMsByUsedCode = new Map<string, number>();
  let previousFrame: CameraFrame | undefined;

  return (frame) => {
    const { codes, timeMs, isPaused } = frame;
    for (const [code, lastSeenMs] of lastSeenMsByUsedCode) {
      if (timeMs - lastSeenMs >= OUT_OF_VIEW_MS) lastSeenMsByUsedCode.delete(code);
      else if (codes.includes(code)) lastSeenMsByUsedCode.set(code, timeMs);
    }

    const confirmedCode = codes.find(
      (code) => previousFrame?.codes.includes(code) && !lastSeenMsByUsedCode.has(code),
    );
    previousFrame = frame;
    if (isPaused || confirmedCode === undefined) return undefined;

    for (const code of codes) lastSeenMsByUsedCode.set(code, timeMs);
    return confirmedCode;
  };
}
