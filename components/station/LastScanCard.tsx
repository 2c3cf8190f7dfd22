import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { Avatar } from '@/components/icons/Avatar';
import { Icon } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StationScan } from '@/types/api';
import { formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

const VARIANTS = {
  compact: { leading: 'row', title: 'bodyMedium', subtitle: 'caption' },
  large: { leading: 'hero', title: 'heading', subtitle: 'body' },
} as const;

const APPEARANCE_BY_ACTION = {
  clock_in: { name: 'check-circle', color: 'success' },
  clock_out: { name: 'logout', color: 'info' },
} as const;

interface LastScanCardProps {
  /** Null if nobody has scanned in the last minute. */
  scan: StationScan | null;
  variant?: keyof typeof VARIANTS;
}

export function LastScanCard({ scan, variant = 'compact' }: LastScanCardProps): ReactNode {
  const sizes = VARIANTS[variant];
  const appearance = scan && APPEARANCE_BY_ACTION[scan.action];
  const title = scan?.memberName ?? t('station.readyTitle');
  const subtitle = scan
    ? t(`station.lastScan.${scan.action}`, { time: formatTime(scan.scannedAt) })
    : t('station.readyMessage');
  useAnnouncement(scan ? `${title}. ${subtitle}` : undefined);

  return (
    <Card style={[styles.card, styles[variant]]}>
      {scan ? (
        <Avatar name={scan.memberName} variant={sizes.leading} />
      ) : (
        <View style={variant === 'large' && styles.placeholder}>
          <IconTile icon="qrcode-scan" tone="neutral" />
        </View>
      )}
      <View style={styles.text}>
        <AppText {...FIXED_TEXT_PROPS} variant={sizes.title} numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          {...FIXED_TEXT_PROPS}
          variant={sizes.subtitle}
          color={appearance?.color ?? 'textMuted'}
        >
          {subtitle}
        </AppText>
      </View>
      {appearance && <Icon {...appearance} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  compact: { paddingVertical: SPACING.md },
  large: {
    flex: 1,
    minHeight: 90,
    paddingVertical: SPACING.sm,
    gap: SPACING.lg,
    borderRadius: RADIUS.gradientCard,
  },
  placeholder: { padding: SPACING.lg },
  text: { flex: 1 },
});
