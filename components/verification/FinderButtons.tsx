import type { ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import type { LineFinder } from '@/hooks/verification/useLineFinder';
import { t } from '@/utils/locale';

interface FinderButtonsProps {
  finder: LineFinder;
  hasSearch: boolean;
}

export function FinderButtons({ finder, hasSearch }: FinderButtonsProps): ReactNode {
  const isSearching = finder.mode === 'search';
  const isScanning = finder.mode === 'camera';
  return (
    <>
      {(hasSearch || isSearching) && (
        <IconButton
          icon="magnify"
          label={t(`deliveries.verify.${isSearching ? 'closeSearch' : 'openSearch'}`)}
          variant={isSearching ? 'primary' : 'secondary'}
          onPress={() => finder.toggleMode('search')}
        />
      )}
      <IconButton
        icon="barcode-scan"
        label={t(`deliveries.verify.${isScanning ? 'closeCamera' : 'openCamera'}`)}
        variant={isScanning ? 'primary' : 'secondary'}
        onPress={() => finder.toggleMode('camera')}
      />
    </>
  );
}
