import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { Divider } from '../../../components/layout/Card';
import { SPACING } from '../../../themes/metrics';
import type { Session } from '../../../types/api';
import { AddCheckInsButton } from './AddCheckInsButton';
import { CheckInRow, type RemovalTarget } from './CheckInRow';
import { RemoveCheckInDialog } from './RemoveCheckInDialog';
import { useSessionCheckIns } from './useSessionCheckIns';

const MAX_PREVIEW_ROW_COUNT = 5;

interface SessionPreviewProps {
  session: Session;
  onShowAll(): void;
}

/** The latest check-ins of the current class, inside its card on a phone. */
export function SessionPreview({
  session,
  onShowAll,
}: SessionPreviewProps): ReactElement {
  const { t } = useTranslation();
  const checkIns = useSessionCheckIns(session);
  const [removalTarget, setRemovalTarget] = useState<RemovalTarget | null>(
    null,
  );
  const { activeEntries = [], removedEntries } = checkIns;
  const entries = [...activeEntries, ...removedEntries];

  return (
    <>
      {entries.slice(0, MAX_PREVIEW_ROW_COUNT).map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <CheckInRow
            entry={entry}
            checkIns={checkIns}
            onRemove={setRemovalTarget}
          />
        </Fragment>
      ))}
      <View style={styles.buttons}>
        {entries.length > MAX_PREVIEW_ROW_COUNT && (
          <PillButton
            label={t('common.showEveryone')}
            variant="link"
            isCompact
            onPress={onShowAll}
          />
        )}
        <AddCheckInsButton
          session={session}
          activeEntries={checkIns.activeEntries}
          variant="secondary"
        />
      </View>
      {removalTarget && (
        <RemoveCheckInDialog
          target={removalTarget}
          sessionTitle={session.title}
          onClose={() => setRemovalTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.md },
});
