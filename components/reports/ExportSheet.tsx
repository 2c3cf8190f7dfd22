import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { useReportExport, type ExportState } from '@/hooks/reports/useReportExport';
import { useStores } from '@/hooks/useStores';
import { useCalendar } from '@/hooks/useTime';
import type { ExportRequest } from '@/store/api/reportsApi';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatDecimal } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

const TILE_BY_STATUS = {
  downloading: { icon: 'file-download-outline', tone: 'primary' },
  failed: { icon: 'file-alert-outline', tone: 'danger' },
  sharing: { icon: 'file-check-outline', tone: 'success' },
  ready: { icon: 'file-check-outline', tone: 'success' },
} as const;

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? t('reports.export.kilobytes', { size: kilobytes })
    : t('reports.export.megabytes', { size: formatDecimal(kilobytes / 1000, 1) });
}

function ExportProgress({
  state,
}: {
  state: Exclude<ExportState, { status: 'failed' }>;
}): ReactNode {
  const colors = useColors();
  const isDownloading = state.status === 'downloading';
  const label = isDownloading
    ? t('reports.export.downloading')
    : t('reports.export.ready', {
        count: state.file.rowCount,
        rowCount: formatDecimal(state.file.rowCount),
      });

  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        {/* The server streams the file, so its size is unknown until the end. */}
        <ProgressBar
          aria-label={label}
          indeterminate={isDownloading}
          progress={1}
          color={isDownloading ? colors.primary : colors.success}
          style={styles.bar}
        />
      </View>
      <View style={styles.captions}>
        <AppText variant="label" aria-live="polite" style={styles.status}>
          {label}
        </AppText>
        <AppText variant="note" color="textMuted">
          {formatFileSize(isDownloading ? state.byteCount : state.file.bytes.length)}
        </AppText>
      </View>
    </View>
  );
}

interface ExportSheetProps {
  request: ExportRequest;
  /** Names the status filter of `request`, if it has one. */
  statusLabel?: string;
  onClose: () => void;
}

/** Starts the export when it mounts. */
export function ExportSheet({ request, statusLabel, onClose }: ExportSheetProps): ReactNode {
  const { today } = useCalendar();
  const store = useStores().find(({ id }) => id === request.query.store);
  const { state, retryDownload, shareFile } = useReportExport(request);

  return (
    <Sheet title={t('reports.export.title')} onClose={onClose}>
      <Card variant="rows">
        <ListRow
          leading={<IconTile {...TILE_BY_STATUS[state.status]} />}
          title={t(`reports.names.${request.reportName}`)}
          subtitle={joinDetails(
            formatDateRange(request.query, today),
            store?.name ?? t('common.allStores'),
            statusLabel,
          )}
        />
        {state.status !== 'failed' && <ExportProgress state={state} />}
      </Card>
      <Banner tone="danger" message={state.failureMessage} />
      {state.status === 'failed' ? (
        <Button label={t('common.retry')} icon="refresh" onPress={retryDownload} />
      ) : (
        <Button
          label={t('reports.export.share')}
          icon="export-variant"
          isDisabled={state.status === 'downloading'}
          isLoading={state.status === 'sharing'}
          onPress={() => state.status === 'ready' && shareFile(state.file)}
        />
      )}
      <Button
        label={t('file' in state ? 'common.done' : 'common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { padding: SPACING.lg, gap: SPACING.sm },
  bar: { height: SPACING.sm, borderRadius: RADIUS.full },
  captions: { flexDirection: 'row', gap: SPACING.md },
  status: { flex: 1 },
});
