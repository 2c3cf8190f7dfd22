import { useState } from 'react';

import { searchLines, type VerificationLine } from '@/utils/verification';

type FinderMode = 'camera' | 'search';

export interface LineFinder {
  /** Undefined while neither the camera nor the search field is open. */
  mode: FinderMode | undefined;
  toggleMode: (mode: FinderMode) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  highlightedLineId: string | undefined;
  showLine: (lineId: string) => void;
  /** The matching lines from the highlighted one onwards. */
  leadingLines: VerificationLine[];
  /** The matching lines before the highlighted one. */
  precedingLines: VerificationLine[];
  /** Changes whenever the list must return to its top. */
  listKey: string;
}

/**
 * Finds one of `lines` by a search or a jump. A jump starts the list at its line, because a virtual
 * list only estimates the offset of a distant row, and scrolling to it misses.
 */
export function useLineFinder(lines: VerificationLine[]): LineFinder {
  const [mode, setMode] = useState<FinderMode>();
  const [searchText, setSearchText] = useState('');
  const [highlightedLineId, setHighlightedLineId] = useState<string>();
  const [jumpCount, setJumpCount] = useState(0);
  const matchingLines = searchLines(lines, searchText);
  const highlightedIndex = matchingLines.findIndex(({ id }) => id === highlightedLineId);
  const startIndex = Math.max(0, highlightedIndex);

  return {
    mode,
    toggleMode: (toggledMode) => {
      setMode(toggledMode === mode ? undefined : toggledMode);
      setSearchText('');
    },
    searchText,
    setSearchText,
    highlightedLineId,
    showLine: (lineId) => {
      setSearchText('');
      setHighlightedLineId(lineId);
      setJumpCount((count) => count + 1);
    },
    leadingLines: matchingLines.slice(startIndex),
    precedingLines: matchingLines.slice(0, startIndex),
    listKey: `${jumpCount}/${searchText}`,
  };
}
