import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import type { ImportOutcomes } from './import-draft';

export const OUTCOME_KINDS = ['added', 'updated', 'skipped'] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

const COUNT_COLORS: Record<OutcomeKind, keyof Palette> = {
  added: 'accentText',
  updated: 'text',
  skipped: 'warning',
};

interface OutcomeTilesProps {
  outcomes: ImportOutcomes;
  /** Makes the tiles a choice of which rows to list. */
  selection?: { value: OutcomeKind; onChange(kind: OutcomeKind): void };
}

export function OutcomeTiles({
  outcomes,
  selection,
}: OutcomeTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();

  function renderTile(kind: OutcomeKind): ReactElement {
    const rowCount = outcomes[kind].length;
    const content = (
      <>
        <Typography
          variant="title"
          color={rowCount === 0 ? 'textMuted' : COUNT_COLORS[kind]}
        >
          {formatNumber(rowCount)}
        </Typography>
        <Typography
          variant="label"
          align="center"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {t(`imports.review.outcomes.${kind}`)}
        </Typography>
      </>
    );
    return selection ? (
      <Touchable
        key={kind}
        role="radio"
        aria-checked={selection.value === kind}
        onPress={() => selection.onChange(kind)}
        style={[styles.tile, selection.value === kind && styles.selectedTile]}
      >
        {content}
      </Touchable>
    ) : (
      <View key={kind} accessible style={styles.tile}>
        {content}
      </View>
    );
  }

  return (
    <View
      role={selection && 'radiogroup'}
      aria-label={selection && t('imports.review.outcomesLabel')}
      style={styles.tiles}
    >
      {OUTCOME_KINDS.map(renderTile)}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.text },
}));
