import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A `tab` header has a large title below its subtitle, and no back button. */
  variant?: 'stack' | 'tab';
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  children,
}: ScreenHeaderProps): ReactNode {
  const isTab = variant === 'tab';
  return (
    <View style={styles.header}>
      {!isTab && <IconButton icon="chevron-left" label={t('common.back')} onPress={navigateBack} />}
      <View style={[styles.text, isTab && styles.subtitleFirst]}>
        <AppText
          {...FIXED_TEXT_PROPS}
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText {...FIXED_TEXT_PROPS} variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  subtitleFirst: { flexDirection: 'column-reverse' },
  actions: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
