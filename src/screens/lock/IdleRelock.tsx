import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Adapters } from '../../adapters/types';
import { RelockNotice } from '../../components/feedback/RelockNotice';
import { ActivityView } from '../../components/layout/ActivityView';
import { AdaptersContext, useAdapters } from '../../hooks/useAdapters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ActivityContext } from '../../hooks/useIdleTimeout';
import {
  RelockCountdownContext,
  SystemDialogContext,
  useRelockCountdown,
} from '../../hooks/useRelockCountdown';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectIsFirstSetup,
  selectIsStaffUnlocked,
} from '../../redux/selectors';

/** Locks the staff area after a period without a touch on its children. */
export function IdleRelock({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  // Before the first setup the gym has no data to protect, and a relock would discard the form.
  const isEnabled = useStoreSelector(
    state => selectIsStaffUnlocked(state) && !selectIsFirstSetup(state),
  );
  const {
    secondsLeft,
    isSystemDialogOpen,
    reportActivity,
    waitForSystemDialog,
  } = useRelockCountdown(isEnabled);
  useAnnouncement(
    secondsLeft === null ? undefined : t('access.relock.announcement'),
  );

  // Wrapping the adapters gives every file picker and share sheet the longer timeout.
  const wrappedAdapters = useMemo(
    (): Adapters => ({
      ...adapters,
      filePicker: {
        pickSpreadsheet: () =>
          waitForSystemDialog(adapters.filePicker.pickSpreadsheet()),
      },
      fileSharer: {
        shareCsv: (fileName, bytes) =>
          waitForSystemDialog(adapters.fileSharer.shareCsv(fileName, bytes)),
      },
    }),
    [adapters, waitForSystemDialog],
  );

  return (
    <AdaptersContext value={wrappedAdapters}>
      <ActivityContext value={reportActivity}>
        <RelockCountdownContext value={secondsLeft}>
          <SystemDialogContext value={isSystemDialogOpen}>
            <ActivityView style={styles.fill}>
              {children}
              <RelockNotice />
            </ActivityView>
          </SystemDialogContext>
        </RelockCountdownContext>
      </ActivityContext>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
