import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { selectTodayStart } from '@/store/lifecycle/selectors';
import { createFormatters, type Formatters } from '@/utils/formatters';

import { useRequiredContext } from './useRequiredContext';
import { useAppSelector } from './useStore';

const FormattersContext = createContext<Formatters | undefined>(undefined);

/** The formatters change at midnight and with the device's locale, time zone and clock setting. */
export function FormattersProvider({ children }: PropsWithChildren): ReactNode {
  const [{ languageTag: locale }] = useLocales();
  const [calendar] = useCalendars();
  const uses24HourClock = calendar.uses24hourClock ?? undefined;
  const todayStart = useAppSelector(selectTodayStart);
  const formatters = useMemo(
    () => createFormatters({ locale, uses24HourClock, todayStart }),
    [locale, uses24HourClock, todayStart],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersProvider');
}
