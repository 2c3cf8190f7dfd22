import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import type { MemberDetail } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMemberStores } from '@/utils/members';

import { InvitationSection } from './InvitationSection';
import { MemberAccessSection } from './MemberAccessSection';
import { MemberCard } from './MemberCard';
import { MemberStatusChip } from './MemberStatusChip';
import { OpenShiftBanner } from './OpenShiftBanner';
import { PayRateSection } from './PayRateSection';
import { RoleTile } from './RoleTile';
import { UnassignedManagerBanner } from './UnassignedManagerBanner';

export function MemberOverview({ member }: { member: MemberDetail }): ReactNode {
  const { id, role, status, openShift, today } = member;
  return (
    <>
      <MemberCard member={member}>
        <MemberStatusChip member={member} />
      </MemberCard>
      {status === 'invited' && <InvitationSection member={member} />}
      {status === 'deactivated' ? (
        <Banner tone="info" message={t('team.access.deactivatedNotice')} />
      ) : (
        <UnassignedManagerBanner member={member} />
      )}
      {openShift && (
        <OpenShiftBanner
          shift={openShift}
          today={today}
          onPress={() => router.navigate(`/shifts/${openShift.id}`)}
        />
      )}
      <Section title={t('team.work')}>
        <ListRow
          leading={<RoleTile role={role} />}
          title={t(`common.roles.${role}`)}
          subtitle={formatMemberStores(member)}
          accessibilityHint={t('team.edit')}
          onPress={() => router.navigate(`/team/${id}/edit`)}
        />
        <ListRow
          leading={<IconTile icon="calendar-edit" tone="success" />}
          title={t('manage.shifts.title')}
          subtitle={t('team.shiftsHint')}
          onPress={() => router.navigate(`/shifts?member=${id}`)}
        />
      </Section>
      <PayRateSection member={member} />
      <MemberAccessSection member={member} />
    </>
  );
}
