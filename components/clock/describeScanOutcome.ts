import type { StateMessage } from '@/components/feedback/EmptyState';
import type { ScanOutcome } from '@/hooks/clock/useClockScan';
import type { ScanResult } from '@/types/api';
import { getFailureMessage, type ApiFailure } from '@/utils/apiFailure';
import { formatDuration, formatRecentTime, formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { parseStoreLabel } from '@/utils/scannedCodes';
import { formatShiftStores } from '@/utils/shifts';
import { getFirstName } from '@/utils/text';

function describeResult({ shift }: ScanResult): StateMessage {
  if (!shift.clockOut) {
    const { storeName, clockIn, memberName } = shift;
    return {
      icon: 'check-bold',
      tone: 'success',
      title: t('clock.clockedIn'),
      message: t('clock.clockedInMessage', {
        storeName,
        time: formatTime(clockIn),
        name: getFirstName(memberName),
      }),
    };
  }
  return {
    icon: 'logout',
    tone: 'info',
    title: t('clock.clockedOut'),
    message: t('clock.clockedOutMessage', {
      storeName: formatShiftStores(shift),
      time: formatTime(shift.clockOut),
      duration: formatDuration(shift.durationMinutes ?? 0),
      since: formatRecentTime(shift.clockIn, shift.clockOut),
    }),
  };
}

function describeRefusal(failure: ApiFailure, token: string): StateMessage {
  const { code, details } = failure;
  switch (code) {
    case 'DOUBLE_SCAN':
      return {
        icon: 'clock-check-outline',
        tone: 'warning',
        title: t(
          details?.action === 'clock_out' ? 'clock.alreadyClockedOut' : 'clock.alreadyClockedIn',
          {
            time: formatTime(details?.scannedAt ?? ''),
          },
        ),
        message: getFailureMessage(failure),
      };
    case 'INVALID_CODE':
    case 'WRONG_ORG':
    case 'CODE_EXPIRED':
    case 'STORE_ARCHIVED':
      return {
        icon: code === 'CODE_EXPIRED' ? 'timer-off-outline' : 'qrcode-remove',
        tone: 'danger',
        title: getFailureMessage(failure),
        message: t(parseStoreLabel(token) ? 'clock.storeLabelHint' : `clock.refusalHints.${code}`),
      };
    default:
      return {
        icon: 'cloud-off-outline',
        tone: 'warning',
        title: t('clock.notRecordedTitle'),
        message: getFailureMessage(failure),
      };
  }
}

export function describeScanOutcome(outcome: ScanOutcome): StateMessage {
  switch (outcome.kind) {
    case 'accepted':
      return describeResult(outcome.result);
    case 'refused':
      return describeRefusal(outcome.failure, outcome.token);
    case 'unconfirmed':
      return {
        icon: 'cloud-question-outline',
        tone: 'warning',
        title: t('clock.unconfirmedTitle'),
        message: t('clock.unconfirmedMessage'),
      };
  }
}
