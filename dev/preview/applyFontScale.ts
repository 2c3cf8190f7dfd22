import { Dimensions } from 'react-native';

import { getFontScale } from './previewSettings';

/** react-native-web always reports a `fontScale` of 1, so layouts for large text would never show. */
export function applyFontScale(): void {
  const overrideFontScale = (): void => {
    Dimensions.get('window').fontScale = getFontScale();
  };
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
}
