import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';

import { useServices, useSetting } from '@/shared/store/RuntimeContext';

import { createLocalizer, type Localizer } from './localizer';

const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = useContext(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer was called outside LocalizerProvider');
  return localizer;
}

export function LocalizerProvider({ children }: PropsWithChildren) {
  const { getDeviceLocale } = useServices();
  const lang = useSetting('lang');
  const arabicDigits = useSetting('arabicDigits');
  const timeFormat = useSetting('timeFormat');
  const localizer = useMemo(
    () => createLocalizer({ lang, arabicDigits, timeFormat }, getDeviceLocale().uses24HourClock),
    [lang, arabicDigits, timeFormat, getDeviceLocale],
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
