import { groupByKey } from '../../domain/collections.ts';
import { CsvFile, type CsvColumn } from '../../http/csvFile.ts';
import { buildPage } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { loadFinanceScope, loadWages, type MemberStoreWages } from '../finance/figureService.ts';
import { serializeWages } from '../finance/serializer.ts';
import { findMemberContacts, type MemberContactRow } from '../members/nameRepository.ts';
import type { StoreSummaryRow } from '../stores/repository.ts';

import { buildExportTitle } from './exportService.ts';
import type { PayrollMember, PayrollQuery, PayrollReport } from './schemas.ts';

interface PayrollRecord {
  member: PayrollMember;
  store: PayrollMember['stores'][number];
}

const COLUMNS: CsvColumn<PayrollRecord>[] = [
  { header: 'Name', getValue: ({ member }) => member.memberName },
  { header: 'Email', getValue: ({ member }) => member.email },
  { header: 'Store', getValue: ({ store }) => store.storeName },
  { header: 'Minutes', isNumeric: true, getValue: ({ store }) => store.durationMinutes },
  { header: 'Hours', isNumeric: true, getValue: ({ store }) => store.hours },
  {
    header: 'Hourly rates',
    isNumeric: true,
    getValue: ({ store }) => store.rates.map(({ hourlyRate }) => hourlyRate).join(' / '),
  },
  { header: 'Gross pay at store', isNumeric: true, getValue: ({ store }) => store.amount },
  {
    header: 'Total gross pay',
    isNumeric: true,
    // Only on a member's first record, so that the column's sum is the payroll total.
    getValue: ({ member, store }) => (store === member.stores[0] ? member.amount : null),
  },
];

function serializePayrollMember(
  member: MemberContactRow,
  wages: MemberStoreWages[],
  stores: StoreSummaryRow[],
): PayrollMember {
  const wagesByStoreId = groupByKey(wages, ({ storeId }) => storeId);
  return {
    ...member,
    ...serializeWages(wages),
    stores: stores.flatMap(({ id, name }) => {
      const storeWages = wagesByStoreId.get(id);
      return storeWages ? { storeId: id, storeName: name, ...serializeWages(storeWages) } : [];
    }),
  };
}

export async function getPayrollReport(
  { db }: CallerContext,
  query: PayrollQuery,
): Promise<PayrollReport | CsvFile> {
  const scope = await loadFinanceScope(db, query.store);
  const wages = await loadWages(db, scope, query);
  const wagesByMemberId = groupByKey(wages, ({ memberId }) => memberId);
  const members = await findMemberContacts(db);
  const hasWages = ({ memberId }: MemberContactRow): boolean => wagesByMemberId.has(memberId);
  const serializeMember = (member: MemberContactRow): PayrollMember =>
    serializePayrollMember(member, wagesByMemberId.get(member.memberId) ?? [], scope.stores);

  if (query.format === 'csv') {
    const title = buildExportTitle('Payroll', query, query.store && scope.stores[0]?.name);
    const records = members
      .filter(hasWages)
      .map(serializeMember)
      .flatMap((member) => member.stores.map((store) => ({ member, store })));
    const rowCount = records.length;
    return new CsvFile({ title, columns: COLUMNS, rowCount, batches: [records] }, query);
  }

  // The cursor's member is looked up among all members, because they may no longer have wages.
  const startIndex = members.findIndex(({ memberId }) => memberId === query.cursor?.memberId) + 1;
  const remainingMembers = members.slice(startIndex).filter(hasWages);
  const { durationMinutes, hours, amount } = serializeWages(wages);
  return {
    ...buildPage(remainingMembers, query.limit, ({ memberId }) => ({ memberId }), serializeMember),
    totals: { durationMinutes, hours, amount, memberCount: wagesByMemberId.size },
  };
}
