import type { ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import { DateRangeFilter } from '@/components/dates/DateRangeFilter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MemberFilter } from '@/components/members/MemberFilter';
import { StoreFilter } from '@/components/stores/StoreFilter';
import type { ShiftFilter } from '@/hooks/shifts/useShiftFilter';
import { useStores } from '@/hooks/useStores';
import { t } from '@/utils/locale';

import { ShiftStatusFilter } from './ShiftStatusFilter';

interface ShiftListHeaderProps {
  filter: ShiftFilter;
  onChange: (changes: ShiftFilter) => void;
}

export function ShiftListHeader({ filter, onChange }: ShiftListHeaderProps): ReactNode {
  const stores = useStores();
  const { from, to } = filter;
  return (
    <>
      <ScreenHeader title={t('shifts.listTitle')}>
        <StoreFilter
          stores={stores}
          storeId={filter.store}
          onChange={(store) => onChange({ store })}
          onClear={() => onChange({ store: undefined })}
        />
      </ScreenHeader>
      <FilterBar>
        <MemberFilter
          memberId={filter.member}
          onChange={({ id }) => onChange({ member: id })}
          onClear={() => onChange({ member: undefined })}
        />
        <DateRangeFilter
          range={from && to ? { from, to } : undefined}
          onChange={onChange}
          onClear={() => onChange({ from: undefined, to: undefined })}
        />
        <ShiftStatusFilter status={filter.status} onChange={(status) => onChange({ status })} />
      </FilterBar>
    </>
  );
}
