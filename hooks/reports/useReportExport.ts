import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import type { CsvFile } from '@/services/http/downloadCsv';
import { downloadReport, type ExportRequest } from '@/store/api/reportsApi';
import { useAppDispatch } from '@/store/hooks';
import { getFailureMessage, type ApiFailure } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

export type ExportState =
  | { status: 'downloading'; byteCount: number; failureMessage?: never }
  | { status: 'failed'; failureMessage: string }
  | { status: 'sharing' | 'ready'; file: CsvFile; failureMessage?: string };

interface ReportExport {
  state: ExportState;
  retryDownload: () => void;
  shareFile: (file: CsvFile) => void;
}

const INITIAL_STATE: ExportState = { status: 'downloading', byteCount: 0 };

function describeFailure(failure: ApiFailure): string {
  return failure.code === 'NETWORK_ERROR'
    ? t('reports.export.interrupted')
    : getFailureMessage(failure);
}

/** Downloads the report on mount and then opens the share sheet. Unmounting cancels the download. */
export function useReportExport(request: ExportRequest): ReportExport {
  const dispatch = useAppDispatch();
  const { shareCsv } = useDevice();
  const [state, setState] = useState(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  function shareFile(file: CsvFile): void {
    setState({ status: 'sharing', file });
    shareCsv(file.bytes, file.name).then(
      () => setState({ status: 'ready', file }),
      () => setState({ status: 'ready', file, failureMessage: t('reports.export.shareFailed') }),
    );
  }

  const exportReport = useEffectEvent((signal: AbortSignal) => {
    const onProgress = (byteCount: number): void =>
      setState((current) =>
        current.status === 'downloading' ? { ...current, byteCount } : current,
      );
    void dispatch(downloadReport(request, { signal, onProgress })).then(({ file, failure }) => {
      if (signal.aborted) return;
      if (file) shareFile(file);
      else setState({ status: 'failed', failureMessage: describeFailure(failure) });
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    exportReport(controller.signal);
    return () => controller.abort();
  }, [retryCount]);

  function retryDownload(): void {
    setState(INITIAL_STATE);
    setRetryCount(retryCount + 1);
  }

  return { state, retryDownload, shareFile };
}
