import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { Avatar } from '@/components/icons/Avatar';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import { useUnsentDraftWarning } from '@/hooks/drafts/useDrafts';
import { useSwitchOrganisationMutation, type Membership } from '@/store/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';
import { startAuthSession } from '@/store/thunks/authThunks';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { resetNavigation } from '@/utils/navigation';

interface OrganisationPickerSheetProps {
  memberships: Membership[];
  onClose: () => void;
}

export function OrganisationPickerSheet({
  memberships,
  onClose,
}: OrganisationPickerSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const draftWarning = useUnsentDraftWarning();
  const [switchOrganisation, { isLoading, error, originalArgs }] = useSwitchOrganisationMutation();
  const pendingOrgId = isLoading ? originalArgs?.body.orgId : undefined;

  async function openOrganisation({ orgId, organisationName }: Membership): Promise<void> {
    if (isLoading) return;
    const { data: tokens } = await switchOrganisation({ body: { orgId } });
    if (!tokens) return;
    dispatch(startAuthSession(tokens));
    resetNavigation();
    showToast(t('account.switched', { organisationName }));
  }

  return (
    <Sheet title={t('account.switchBusiness')} onClose={onClose}>
      <Banner tone="warning" message={draftWarning} />
      <Card variant="rows">
        {memberships.map((membership) => (
          <OptionRow
            key={membership.orgId}
            leading={<Avatar name={membership.organisationName} />}
            title={membership.organisationName}
            subtitle={t(
              membership.orgId === pendingOrgId
                ? 'account.switching'
                : `common.roles.${membership.role}`,
            )}
            isSelected={membership.current}
            onPress={membership.current ? onClose : () => void openOrganisation(membership)}
          />
        ))}
      </Card>
      <Banner tone="danger" message={error && getFailureMessage(error)} />
    </Sheet>
  );
}
