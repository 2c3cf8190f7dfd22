import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

import { CameraAccessButton, CameraAccessMessage } from './CameraAccessPrompt';
import { CameraView } from './CameraView';
import { TorchButton } from './TorchButton';
import { Viewfinder } from './Viewfinder';

const VIEWFINDER_SIZE = 250;

interface QrScanScreenProps {
  title: string;
  hint: string;
  isBusy?: boolean;
  isPaused?: boolean;
  onCodesScanned: (values: string[]) => void;
}

/** A full-screen QR scanner, with its permission states. */
export function QrScanScreen({
  title,
  hint,
  isBusy,
  isPaused,
  onCodesScanned,
}: QrScanScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (access.status !== 'granted') {
    return (
      <Screen
        header={<ScreenHeader title={title} />}
        footer={<CameraAccessButton access={access} />}
      >
        <CameraAccessMessage access={access} />
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACING.md }]}>
      <StatusBar style="light" />
      <CameraView
        formats="qr"
        isActive={!isPaused}
        isTorchOn={isTorchOn}
        onCodesScanned={onCodesScanned}
        onError={access.reportFailure}
      />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="onCamera"
          onPress={navigateBack}
        />
        <AppText
          {...FIXED_TEXT_PROPS}
          role="heading"
          variant="bodyMedium"
          color="onGradient"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </View>
      <View style={styles.target}>
        <Viewfinder width={VIEWFINDER_SIZE} height={VIEWFINDER_SIZE} />
        <View
          style={[
            styles.hint,
            { opacity: isPaused ? 0 : 1, backgroundColor: colors.cameraControl },
          ]}
        >
          {isBusy && <ActivityIndicator color={colors.onGradient} />}
          <AppText
            {...FIXED_TEXT_PROPS}
            variant="label"
            color="onGradient"
            align="center"
            style={styles.hintText}
          >
            {hint}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  target: { flex: 0.75, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  hint: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.gradientCard,
  },
  hintText: { flexShrink: 1 },
});
