import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import logoImage from '@/assets/images/logo.png';
import { IconButton } from '@/components/buttons/IconButton';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { AppText } from '@/components/text/AppText';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useBackButton } from '@/hooks/useBackButton';
import type { KioskIdentity } from '@/services/http/tokenStore';
import { useAppDispatch } from '@/store/hooks';
import { exitKioskMode } from '@/store/thunks/kioskThunks';
import { t } from '@/utils/locale';

/** The dialog covers the code, so it must not stay open on an unattended device. */
const EXIT_DIALOG_TIMEOUT_MS = 20_000;

export function KioskHeader({ kiosk }: { kiosk: KioskIdentity }): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  useBackButton(() => setIsConfirmingExit(true));

  useEffect(() => {
    if (!isConfirmingExit) return undefined;
    const timer = setTimeout(() => setIsConfirmingExit(false), EXIT_DIALOG_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isConfirmingExit]);

  return (
    <>
      <Image aria-hidden source={logoImage} style={styles.logo} />
      <View style={styles.text}>
        <AppText {...FIXED_TEXT_PROPS} role="heading" variant="heading" numberOfLines={1}>
          {kiosk.storeName}
        </AppText>
        <AppText {...FIXED_TEXT_PROPS} variant="caption" color="textMuted" numberOfLines={1}>
          {kiosk.kioskName}
        </AppText>
      </View>
      <IconButton
        icon="lock-outline"
        label={t('kiosks.exit')}
        variant="plain"
        onPress={() => setIsConfirmingExit(true)}
      />
      {isConfirmingExit && (
        <ConfirmDialog
          title={t('kiosks.exitTitle')}
          message={t('kiosks.exitMessage')}
          confirmLabel={t('kiosks.exitConfirm')}
          isDestructive
          onConfirm={() => dispatch(exitKioskMode())}
          onCancel={() => setIsConfirmingExit(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logo: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
