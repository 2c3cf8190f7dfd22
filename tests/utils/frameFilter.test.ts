import { createFrameFilter } from '@/utils/frameFilter';

const FRAME_INTERVAL_MS = 100;

function buildFrames(frameCount, codes, isPaused = false) {
  return Array.from({ length: frameCount }, () => ({ codes, isPaused }));
}

function listAcceptedCodes(...frameGroups) {
  const filterFrame = createFrameFilter();
  return frameGroups
    .flat()
    .flatMap((frame, index) => filterFrame({ ...frame, timeMs: index * FRAME_INTERVAL_MS }) ?? []);
}

describe('createFrameFilter', () => {
  test('ignores a code that only one frame contains', () => {
    expect(listAcceptedCodes(buildFrames(1, ['A']), buildFrames(2, ['B']))).toEqual(['B']);
  });

  test('accepts a code once while it stays in view', () => {
    expect(listAcceptedCodes(buildFrames(50, ['A']))).toEqual(['A']);
  });

  test('accepts a code again after it has left the view', () => {
    expect(
      listAcceptedCodes(buildFrames(2, ['A']), buildFrames(10, []), buildFrames(2, ['A'])),
    ).toEqual(['A', 'A']);
  });

  test('accepts nothing while paused', () => {
    expect(listAcceptedCodes(buildFrames(5, ['A'], true))).toEqual([]);
  });

  test('does not repeat a code that stayed in view during a pause', () => {
    expect(
      listAcceptedCodes(buildFrames(2, ['A']), buildFrames(30, ['A'], true), buildFrames(5, ['A'])),
    ).toEqual(['A']);
  });

  test('accepts one code of a label that carries two', () => {
    expect(listAcceptedCodes(buildFrames(10, ['A', 'B']))).toEqual(['A']);
  });
});
