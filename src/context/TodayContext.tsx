import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';
import { toLocalDate, type LocalDate } from '../domain/dates';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<LocalDate | null>(null);

/** Reads the clock at midnight and whenever the app resumes. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = usePlatform();
  const [today, setToday] = useState(() => toLocalDate(clock.now()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    function updateToday(): void {
      const now = clock.now();
      setToday(toLocalDate(now));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        updateToday,
        startOfDay(addDays(now, 1)).getTime() - now.getTime(),
      );
    }
    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
