import { useEffect, useEffectEvent, useState } from 'react';

import { searchLines, type VerificationLine } from '@/utils/verification';

type FinderMode = 'camera' | 'search';

export interface LineFinder {
  /** Undefined while neither the camera nor the search field is open. */
  mode: FinderMode | undefined;
  toggleMode: (mode: FinderMode) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  visibleLines: VerificationLine[];
  highlightedLineId: string | undefined;
  showLine: (lineId: string) => void;
}

/** The ways in which the verifier gets to one of `lines`: by scanning, searching or jumping. */
export function useLineFinder(
  lines: VerificationLine[],
  scrollToLine: (lineId: string) => void,
): LineFinder {
  const [mode, setMode] = useState<FinderMode>();
  const [searchText, setSearchText] = useState('');
  // An object, so that a second jump to the same line scrolls again.
  const [highlight, setHighlight] = useState<{ lineId: string }>();

  // A line that is new, or that the search hid, is in the list only after the next render.
  const handleHighlight = useEffectEvent(scrollToLine);
  useEffect(() => {
    if (highlight) handleHighlight(highlight.lineId);
  }, [highlight]);

  return {
    mode,
    toggleMode: (toggledMode) => {
      setMode(toggledMode === mode ? undefined : toggledMode);
      setSearchText('');
    },
    searchText,
    setSearchText,
    visibleLines: searchLines(lines, searchText),
    highlightedLineId: highlight?.lineId,
    showLine: (lineId) => {
      setSearchText('');
      setHighlight({ lineId });
    },
  };
}
