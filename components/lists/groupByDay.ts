import { groupItems } from '@/utils/collections';
import { formatDayHeading } from '@/utils/dateFormat';

import type { ListGroup } from './GroupedList';

/** Returns one group per date, with the date as its `key` and its heading. */
export function groupByDay<Item>(
  items: Item[],
  getDate: (item: Item) => string,
  today: string,
): (ListGroup<Item> & { header: { title: string } })[] {
  return groupItems(items, getDate).map((day) => ({
    ...day,
    header: { title: formatDayHeading(day.key, today) },
  }));
}
