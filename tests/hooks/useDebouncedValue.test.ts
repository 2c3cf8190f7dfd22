import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Passes each of `values` to the hook, and advances the clock by 200 ms after each. */
function renderValues(values) {
  const { result, rerender } = renderHook(useDebouncedValue, { initialProps: '' });
  for (const value of values) {
    rerender(value);
    act(() => jest.advanceTimersByTime(200));
  }
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useDebouncedValue', () => {
  test('returns the initial value while the value keeps changing', () => {
    expect(renderValues(['m', 'ma', 'may']).current).toBe('');
  });

  test('returns the last value 250 ms after it changed', () => {
    const result = renderValues(['m', 'ma', 'may']);

    act(() => jest.advanceTimersByTime(50));

    expect(result.current).toBe('may');
  });
});
