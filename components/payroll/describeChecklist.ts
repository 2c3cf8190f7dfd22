import type { Tone } from '@/constants/colors';
import type { CorrectionRequest, PayPeriodChecklist, Shift } from '@/types/api';
import type { IconName } from '@/types/icons';
import { formatDate, formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatShiftTimes } from '@/utils/shifts';
import { joinDetails } from '@/utils/text';

export interface ChecklistItem {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** The screen that resolves the item. */
  href: string;
}

function describeTimes(record: Shift | CorrectionRequest): string {
  return joinDetails(
    record.storeName,
    formatDate(record.workDate, 'short'),
    formatShiftTimes(record),
  );
}

/** Lists the items that prevent closing before those that only warn. */
export function describeChecklist(checklist: PayPeriodChecklist): ChecklistItem[] {
  const { openShifts, attentionShifts, pendingRequests, zeroRateMembers } = checklist;
  return [
    ...[...openShifts, ...attentionShifts].map<ChecklistItem>((shift) => ({
      id: shift.id,
      icon: shift.needsAttention ? 'clock-alert-outline' : 'clock-outline',
      tone: shift.needsAttention ? 'warning' : 'info',
      title: t(
        shift.clockOut ? 'payroll.checklist.attentionShift' : 'payroll.checklist.openShift',
        {
          name: shift.memberName,
        },
      ),
      subtitle: describeTimes(shift),
      href: `/shifts/${shift.id}`,
    })),
    ...pendingRequests.map<ChecklistItem>((request) => ({
      id: request.id,
      icon: 'clock-edit-outline',
      tone: 'primary',
      title: t('payroll.checklist.pendingRequest', { name: request.memberName }),
      subtitle: describeTimes(request),
      href: `/corrections/${request.id}`,
    })),
    ...zeroRateMembers.map<ChecklistItem>((member) => ({
      id: member.memberId,
      icon: 'cash-remove',
      tone: 'danger',
      title: t('payroll.checklist.zeroRate', { name: member.memberName }),
      subtitle: t('payroll.checklist.zeroRateDetail', {
        duration: formatDuration(member.durationMinutes),
        date: formatDate(member.firstWorkDate, 'short'),
      }),
      href: `/team/${member.memberId}`,
    })),
  ];
}
