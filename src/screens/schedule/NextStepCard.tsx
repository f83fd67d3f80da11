import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';

/** Leads from the schedule to Students while the gym has none. */
export function NextStepCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      icon={UserPlus}
      iconColor="accentText"
      title={t('schedule.nextStep.title')}
      titleColor="accentText"
      subtitle={t('schedule.nextStep.hint')}
      subtitleColor="text"
      hasChevron
      onPress={onPress}
      style={styles.card}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSurface,
  },
}));
