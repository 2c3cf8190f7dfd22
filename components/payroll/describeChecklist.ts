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

function describeRecord(record: Shift | CorrectionRequest): string {
  return joinDetails(
    record.memberName,
    formatDate(record.workDate, 'short'),
    formatShiftTimes(record),
  );
}

function describeShift(shift: Shift): ChecklistItem {
  return {
    id: shift.id,
    icon: shift.needsAttention ? 'clock-alert-outline' : 'clock-outline',
    tone: shift.needsAttention ? 'warning' : 'info',
    title: t(shift.clockOut ? 'payroll.checklist.attentionShift' : 'payroll.checklist.openShift'),
    subtitle: describeRecord(shift),
    href: `/shifts/${shift.id}`,
  };
}

/** Ordinary open shifts come last, because they end without the owner. */
export function describeChecklist(checklist: PayPeriodChecklist): ChecklistItem[] {
  const { openShifts, attentionShifts, pendingRequests, zeroRateMembers } = checklist;
  return [
    ...openShifts.filter((shift) => shift.needsAttention).map(describeShift),
    ...attentionShifts.map(describeShift),
    ...pendingRequests.map<ChecklistItem>((request) => ({
      id: request.id,
      icon: 'clock-edit-outline',
      tone: 'warning',
      title: t('payroll.checklist.pendingRequest'),
      subtitle: describeRecord(request),
      href: `/corrections/${request.id}`,
    })),
    ...zeroRateMembers.map<ChecklistItem>((member) => ({
      id: member.memberId,
      icon: 'cash-remove',
      tone: 'danger',
      title: t('payroll.checklist.zeroRate'),
      subtitle: joinDetails(
        member.memberName,
        t('payroll.checklist.zeroRateDetail', {
          duration: formatDuration(member.durationMinutes),
          date: formatDate(member.firstWorkDate, 'short'),
        }),
      ),
      href: `/team/${member.memberId}?rateFrom=${member.firstWorkDate}`,
    })),
    ...openShifts.filter((shift) => !shift.needsAttention).map(describeShift),
  ];
}
