import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';
import type { ScheduleEntry } from '../../utils/week-schedule';
import { useEntryTexts } from './useEntryTexts';

const MAX_TITLE_LINE_COUNT = 3;

interface SlotCardProps {
  entry: ScheduleEntry;
  onPress(): void;
}

export function SlotCard({ entry, onPress }: SlotCardProps): ReactElement {
  const styles = useStyles();
  const { timeRange, statusText, accessibilityLabel } = useEntryTexts(entry);
  const isOpen = entry.status === 'open';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, isOpen && styles.openCard]}
    >
      <View>
        <Typography variant="caption" color="textMuted">
          {timeRange}
        </Typography>
        <Typography
          variant="bodyStrong"
          color={entry.status === 'cancelled' ? 'textMuted' : 'text'}
          numberOfLines={MAX_TITLE_LINE_COUNT}
        >
          {entry.slot.title}
        </Typography>
      </View>
      {statusText ? (
        <Typography
          variant="label"
          color={isOpen ? 'accentText' : 'warning'}
          style={styles.status}
        >
          {statusText}
        </Typography>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    minHeight: 104,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  openCard: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentSurface,
  },
  status: { fontSize: 12, lineHeight: 16 },
}));
