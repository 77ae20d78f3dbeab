import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useIsWriteDelayed } from './useIsWriteDelayed';

test.each([
  { status: 'waiting', isOffline: false, elapsedMs: 500, expected: false },
  { status: 'waiting', isOffline: false, elapsedMs: 1000, expected: true },
  { status: 'waiting', isOffline: true, elapsedMs: 0, expected: true },
  { status: 'sent', isOffline: false, elapsedMs: 1000, expected: false },
])(
  'returns $expected for a $status write after $elapsedMs ms with isOffline $isOffline',
  ({ status, isOffline, elapsedMs, expected }) => {
    const state = { connection: { isOffline } };
    const store = configureStore({ reducer: () => state });
    const { result, rerender } = renderHook(useIsWriteDelayed, {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    });

    rerender({ id: 'write-1', status });
    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expected);
  },
);
