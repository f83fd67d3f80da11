import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';

export function SkeletonRows({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {range(rowCount).map(index => (
        <View key={index} style={styles.row}>
          <View
            style={[
              styles.line,
              index % 2 === 0 ? styles.longTitle : styles.shortTitle,
            ]}
          />
          <View style={[styles.line, styles.subtitle]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { gap: SPACING.sm, padding: SPACING.lg },
  line: {
    height: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  longTitle: { width: '55%' },
  shortTitle: { width: '42%' },
  subtitle: { width: '28%', height: 10 },
}));
