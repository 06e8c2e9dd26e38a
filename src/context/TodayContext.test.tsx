import { act, renderHook } from '@testing-library/react-native';
import { systemClock } from '../platform/clock';
import { PlatformContext } from './PlatformContext';
import { TodayProvider, useToday } from './TodayContext';

const platform = { clock: systemClock };

function Providers({ children }) {
  return (
    <PlatformContext value={platform}>
      <TodayProvider>{children}</TodayProvider>
    </PlatformContext>
  );
}

test('today changes at midnight', () => {
  jest.useFakeTimers({ now: new Date('2026-06-10T23:59:00') });
  const { result } = renderHook(useToday, { wrapper: Providers });

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2026-06-11');
});
