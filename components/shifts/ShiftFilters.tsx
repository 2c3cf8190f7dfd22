import type { ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import { DateRangeFilter } from '@/components/dates/DateRangeFilter';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { useStores } from '@/hooks/useStores';
import type { ListShiftsApiArg } from '@/types/api';

import { MemberFilter } from './MemberPicker';
import { ShiftStatusFilter } from './ShiftStatusFilter';

interface ShiftFiltersProps {
  filter: ListShiftsApiArg;
  onChange: (changes: ListShiftsApiArg) => void;
}

export function ShiftFilters({ filter, onChange }: ShiftFiltersProps): ReactNode {
  const stores = useStores();
  const { from, to } = filter;
  return (
    <FilterBar>
      <StoreFilter
        stores={stores}
        storeId={filter.store}
        onChange={(store) => onChange({ store })}
        onClear={() => onChange({ store: undefined })}
      />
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
  );
}
