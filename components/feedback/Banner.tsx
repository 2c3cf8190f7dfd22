import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { FOOTER_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/types/icons';

const DEFAULT_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  /** The banner is hidden while this is undefined. */
  message: string | undefined;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
}: BannerProps): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === 'danger' ? message : undefined);
  if (!message) return null;

  const { foreground, background } = TONES[tone];
  const bannerStyle = { borderRadius: RADIUS.card, backgroundColor: colors[background] };
  const content = (
    <View style={styles.content}>
      <Icon name={icon} color={foreground} />
      <AppText {...FOOTER_TEXT_PROPS} variant="note" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
});
