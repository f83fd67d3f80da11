import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../../components/inputs/ChoiceRow';
import { RowGroup } from '../../../components/layout/Card';
import { useTheme } from '../../../hooks/useTheme';
import { updatePreferences } from '../../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../../redux/hooks';
import { selectPreferences } from '../../../redux/selectors';
import { RADIUS, SPACING } from '../../../themes/metrics';
import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from '../../../themes/palettes';

/** The palettes of the left and right half of each option's preview. */
const THEME_OPTIONS = [
  { value: 'dark', palettes: [DARK_PALETTE, DARK_PALETTE] },
  { value: 'light', palettes: [LIGHT_PALETTE, LIGHT_PALETTE] },
  { value: 'system', palettes: [LIGHT_PALETTE, DARK_PALETTE] },
] as const;

/** A miniature of the kiosk's grid, with one checked-in tile. */
function ThemePreview({
  palettes,
}: {
  palettes: readonly Palette[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.preview, { borderColor: colors.border }]}>
      {palettes.map(({ background, border, accent }, index) => (
        <View
          key={index}
          style={[styles.column, { backgroundColor: background }]}
        >
          <View
            style={[
              styles.tile,
              { backgroundColor: index === 0 ? accent : border },
            ]}
          />
          <View style={[styles.tile, { backgroundColor: border }]} />
        </View>
      ))}
    </View>
  );
}

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { theme } = useStoreSelector(selectPreferences);
  return (
    <View role="radiogroup" aria-label={t('settings.theme.title')}>
      <RowGroup>
        {THEME_OPTIONS.map(({ value, palettes }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`settings.theme.${value}`)}
            trailing={<ThemePreview palettes={palettes} />}
            isChecked={value === theme}
            onPress={() => dispatch(updatePreferences({ theme: value }))}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 92,
    height: 60,
    flexDirection: 'row',
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
  column: { flex: 1, gap: 6, paddingHorizontal: 5, paddingVertical: 7 },
  tile: { flex: 1, borderRadius: 5 },
});
