import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';
import { formatDayAndTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

import { SectionHeader } from './SectionHeader';

export interface TimelineEvent {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  /** An instant. */
  at: string;
  changes?: string[];
  reason?: string;
}

function TimelineRow({ event, isLast }: { event: TimelineEvent; isLast: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <IconTile icon={event.icon} tone={event.tone} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <View>
          <AppText variant="bodyMedium">{event.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDayAndTime(event.at)}
          </AppText>
        </View>
        {event.changes?.map((change) => (
          <AppText key={change} variant="note">
            {change}
          </AppText>
        ))}
        {event.reason ? (
          <View style={[styles.reason, { backgroundColor: colors.background }]}>
            <AppText variant="note">
              {t('shifts.timeline.reason', { reason: event.reason })}
            </AppText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ events }: { events: TimelineEvent[] }): ReactNode {
  return (
    <View>
      <SectionHeader title={t('shifts.timeline.title')} />
      <Card style={styles.card}>
        {events.map((event, index) => (
          <TimelineRow key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center', gap: SPACING.xs },
  connector: { flex: 1, width: 2, borderRadius: RADIUS.full },
  text: { flex: 1, gap: SPACING.xs },
  spacedText: { paddingBottom: SPACING.lg },
  reason: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});
