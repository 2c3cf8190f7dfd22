import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { StatRow, type Stat } from '@/components/cards/StatRow';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { groupByDay } from '@/components/lists/groupByDay';
import { GroupedList } from '@/components/lists/GroupedList';
import type { SectionHeaderProps } from '@/components/lists/SectionHeader';
import { useCalendar } from '@/hooks/useTime';
import { flattenPages, type Page } from '@/store/api/pagination';
import type { PagedQueryState } from '@/types/query';

interface ReportListProps<Item> {
  query: PagedQueryState & { currentData?: { pages: Page<Item>[] } };
  /** Undefined while the report loads, and for a range without rows. */
  stats: Stat[] | undefined;
  getDate: (item: Item) => string;
  getDayHeaderProps?: (date: string) => Omit<SectionHeaderProps, 'title'>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** A report's totals, above its rows grouped by day. */
export function ReportList<Item extends { id: string }>({
  stats,
  getDate,
  getDayHeaderProps,
  ...listProps
}: ReportListProps<Item>): ReactNode {
  const { today } = useCalendar();
  const days = groupByDay(flattenPages(listProps.query.currentData), getDate, today).map((day) => ({
    ...day,
    header: { ...day.header, ...getDayHeaderProps?.(day.key) },
  }));

  return (
    <GroupedList
      {...listProps}
      header={
        stats && (
          <Card>
            <StatRow stats={stats} />
          </Card>
        )
      }
      groups={days}
      skeleton={
        <>
          <Skeleton height={78} />
          <ListSkeleton />
        </>
      }
    />
  );
}
