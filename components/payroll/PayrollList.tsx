import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Avatar } from '@/components/icons/Avatar';
import { IconTile } from '@/components/icons/IconTile';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import type { PayrollQuery } from '@/hooks/payroll/usePayroll';
import { useProfile } from '@/hooks/useProfile';
import type { PayrollMember } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';
import { describeRates } from '@/utils/payroll';
import { joinDetails } from '@/utils/text';

import { describeChecklist, type ChecklistItem } from './describeChecklist';
import { MemberPaySheet } from './MemberPaySheet';

const COLLAPSED_ITEM_COUNT = 4;

type PayrollItem = ChecklistItem | (PayrollMember & { id: string });

interface PayrollListProps {
  query: PayrollQuery;
  header: ReactNode;
  emptyState: ReactNode;
}

export function PayrollList({ query, header, emptyState }: PayrollListProps): ReactNode {
  const { currency } = useProfile().organisation;
  const [isChecklistExpanded, setIsChecklistExpanded] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState<string>();
  const payroll = query.currentData;
  const members = payroll?.members ?? [];
  const checklistItems = payroll ? describeChecklist(payroll.checklist) : [];
  const selectedMember = members.find(({ memberId }) => memberId === selectedMemberId);

  function renderItem(item: PayrollItem): ReactNode {
    return 'href' in item ? (
      <ListRow
        leading={<IconTile icon={item.icon} tone={item.tone} />}
        title={item.title}
        subtitle={item.subtitle}
        onPress={() => router.navigate(item.href)}
      />
    ) : (
      <ListRow
        leading={<Avatar name={item.memberName} />}
        title={item.memberName}
        subtitle={joinDetails(
          ...describeRates(item.rates, currency),
          item.stores.length > 1 && t('stores.storeCount', { count: item.stores.length }),
        )}
        value={formatMoney(item.amount, currency)}
        onPress={() => setSelectedMemberId(item.memberId)}
      />
    );
  }

  const expandButton = checklistItems.length > COLLAPSED_ITEM_COUNT && (
    <LinkButton
      label={
        isChecklistExpanded
          ? t('common.showFewer')
          : t('common.showAll', { count: checklistItems.length })
      }
      onPress={() => setIsChecklistExpanded(!isChecklistExpanded)}
    />
  );

  return (
    <>
      <GroupedList<PayrollItem>
        query={query}
        header={header}
        groups={[
          {
            key: 'checklist',
            header: { title: t('payroll.checklist.title'), action: expandButton },
            items: isChecklistExpanded
              ? checklistItems
              : checklistItems.slice(0, COLLAPSED_ITEM_COUNT),
          },
          {
            key: 'members',
            header: { title: t('payroll.byPerson'), detail: t('payroll.grossPay') },
            items: members.map((member) => ({ ...member, id: member.memberId })),
          },
        ]}
        renderItem={renderItem}
        emptyState={emptyState}
      />
      {payroll && selectedMember && (
        <MemberPaySheet
          member={selectedMember}
          range={payroll.range}
          onClose={() => setSelectedMemberId(undefined)}
        />
      )}
    </>
  );
}
