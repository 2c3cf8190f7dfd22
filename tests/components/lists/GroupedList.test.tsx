import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { GroupedList } from '@/components/lists/GroupedList';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('GroupedList mounts only the rows near the viewport of a list of 10,000', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) => ({ id: String(index) }));

  render(
    <GroupedList
      groups={[{ key: 'rows', items }]}
      renderItem={({ id }) => <Text>Row {id}</Text>}
      emptyState={null}
    />,
  );
  await act(() => jest.runAllTimersAsync());

  // The viewport in setupLibraries.ts holds 14 rows.
  expect(screen.getByText('Row 13')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(30);
});
