import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Localization } from '../../adapters/types';
import { useAdapters } from '../../hooks/useAdapters';
import { FormattersContext } from '../../hooks/useFormatters';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatters } from '../../i18n/formatters';
import { resolveLanguage } from '../../i18n/languages';
import { useStoreSelector } from '../../redux/hooks';
import { selectPreferences } from '../../redux/selectors';

interface DeviceLocale {
  languageTags: string[];
  uses24HourClock: boolean;
}

function readDeviceLocale(localization: Localization): DeviceLocale {
  return {
    languageTags: localization.getLanguageTags(),
    uses24HourClock: localization.uses24HourClock(),
  };
}

export function LocaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { localization, appLifecycle } = useAdapters();
  const preferredTag = useStoreSelector(
    state => selectPreferences(state).language,
  );
  const [deviceLocale, setDeviceLocale] = useState(() =>
    readDeviceLocale(localization),
  );

  // The system settings can change only while the app is in the background.
  useEffect(
    () =>
      appLifecycle.subscribeToForeground(() =>
        setDeviceLocale(readDeviceLocale(localization)),
      ),
    [appLifecycle, localization],
  );

  const { languageTags, uses24HourClock } = deviceLocale;
  const { languageTag, regionalTag } = resolveLanguage(
    preferredTag,
    languageTags,
  );
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const formatters = useMemo(
    () => createFormatters(i18n.t, regionalTag, uses24HourClock),
    [i18n, regionalTag, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
