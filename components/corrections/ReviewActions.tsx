import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { ReasonForm } from '@/components/reasons/ReasonForm';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import {
  useApproveCorrectionRequestMutation,
  useRejectCorrectionRequestMutation,
  type CorrectionRequest,
} from '@/store/api/generatedApi';
import { formatDate } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { describeShiftFailure, formatShiftTimes } from '@/utils/shifts';
import { getFirstName } from '@/utils/text';

interface DecisionProps {
  request: CorrectionRequest;
  onClose: () => void;
}

function ApprovalDialog({ request, onClose }: DecisionProps): ReactNode {
  const showToast = useShowToast();
  const [approveRequest] = useApproveCorrectionRequestMutation();

  async function sendApproval(): Promise<void> {
    await approveRequest({ id: request.id }).unwrap();
    showToast(t('corrections.approved'));
  }

  return (
    <RequestDialog
      title={t('corrections.approveTitle')}
      message={t('corrections.approveMessage', {
        name: getFirstName(request.memberName),
        date: formatDate(request.workDate, 'medium'),
        times: formatShiftTimes(request),
      })}
      confirmLabel={t('corrections.approveConfirm')}
      describeFailure={describeShiftFailure}
      onConfirm={sendApproval}
      onClose={onClose}
    />
  );
}

function RejectionSheet({ request, onClose }: DecisionProps): ReactNode {
  const showToast = useShowToast();
  const [rejectRequest] = useRejectCorrectionRequestMutation();

  async function sendRejection(note: string): Promise<void> {
    await rejectRequest({ id: request.id, rejectionBody: { note } }).unwrap();
    showToast(t('corrections.rejected'));
    onClose();
  }

  return (
    <Sheet title={t('corrections.rejectTitle')} onClose={onClose}>
      <ReasonForm
        action="reject"
        submitLabel={t('corrections.rejectConfirm')}
        onSubmit={sendRejection}
      />
    </Sheet>
  );
}

export function ReviewActions({ request }: { request: CorrectionRequest }): ReactNode {
  const [decision, setDecision] = useState<'approve' | 'reject'>();
  const clearDecision = (): void => setDecision(undefined);
  return (
    <>
      <ButtonRow>
        <Button
          label={t('corrections.reject')}
          variant="secondary"
          onPress={() => setDecision('reject')}
        />

        <Button label={t('corrections.approve')} onPress={() => setDecision('approve')} />
      </ButtonRow>
      {decision === 'approve' && <ApprovalDialog request={request} onClose={clearDecision} />}
      {decision === 'reject' && <RejectionSheet request={request} onClose={clearDecision} />}
    </>
  );
}
