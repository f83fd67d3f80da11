import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyleHook } from '../../../hooks/useTheme';
import { useStoreSelector } from '../../../redux/hooks';
import {
  selectCheckInCount,
  selectPendingCheckIns,
} from '../../../redux/selectors';
import type { SessionSummary } from '../../../types/api';

interface SessionCardProps {
  session: SessionSummary;
  /** The snapshot holds the session, so its count can follow the kiosk's. */
  isCached: boolean;
  isOpen: boolean;
  /** The session fills the second pane. */
  isSelected: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function SessionCard({
  session,
  isCached,
  isOpen,
  isSelected,
  onPress,
  children,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const styles = useStyles();
  const count = useStoreSelector(state =>
    isCached
      ? selectCheckInCount(state, session.id)
      : session.checkInCount + selectPendingCheckIns(state, session.id).length,
  );
  const time = formatTimeRange(session.startTime, session.endTime);

  function renderStatus(): ReactElement {
    if (isOpen) {
      return (
        <Badge
          tone="accent"
          label={t('attendance.open', { checkInCount: count })}
        />
      );
    }
    if (session.cancelled && count === 0) {
      return <Badge tone="warning" label={t('common.classCancelled')} />;
    }
    return (
      <Typography
        variant="subheading"
        color={count === 0 ? 'textMuted' : 'text'}
      >
        {count}
      </Typography>
    );
  }

  return (
    <RowGroup style={[styles.card, isSelected && styles.selectedCard]}>
      <ListRow
        title={session.title}
        subtitle={time}
        accessibilityLabel={t('attendance.sessionLabel', {
          title: session.title,
          time,
          count,
        })}
        trailing={renderStatus()}
        hasChevron
        onPress={onPress}
        style={styles.row}
      />
      {children}
    </RowGroup>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { borderWidth: 1.5, borderColor: colors.surface },
  selectedCard: { borderColor: colors.accentText },
  row: { minHeight: 66 },
}));
