import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Typography } from '../components/text/Typography';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_TARGET, SPACING } from '../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../themes/typography';
import { STAFF_TABS } from './staff-tabs';

interface StaffTabButtonsProps extends Pick<
  BottomTabBarProps,
  'state' | 'navigation'
> {
  placement: 'rail' | 'bottom';
  isLabelBesideIcon: boolean;
}

export function StaffTabButtons({
  state,
  navigation,
  placement,
  isLabelBesideIcon,
}: StaffTabButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isRail = placement === 'rail';
  const selectedRoute = state.routes[state.index];

  function openTab(name: string): void {
    if (name === selectedRoute?.name) {
      // A stack inside the tab returns to its first screen on this event.
      navigation.emit({
        type: 'tabPress',
        target: selectedRoute.key,
        canPreventDefault: true,
      });
    } else {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={isRail ? styles.railList : styles.bottomList}>
      {STAFF_TABS.map(({ name, labelKey, icon: Icon }) => {
        const isSelected = name === selectedRoute?.name;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(name)}
            style={[
              isLabelBesideIcon ? styles.inlineTab : styles.stackedTab,
              isRail ? styles.railTab : styles.bottomTab,
              isRail && isSelected && styles.selectedRailTab,
            ]}
          >
            <Icon size={isLabelBesideIcon ? 20 : 24} color={colors[color]} />
            <Typography
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              style={
                isLabelBesideIcon ? styles.inlineLabel : styles.stackedLabel
              }
            >
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  railList: { flex: 1, gap: SPACING.xs },
  bottomList: { flexDirection: 'row' },
  inlineTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  stackedTab: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  railTab: { minHeight: 50, borderRadius: 14 },
  bottomTab: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  selectedRailTab: { backgroundColor: colors.accentSurface },
  inlineLabel: { flexShrink: 1 },
  stackedLabel: { fontSize: 11, lineHeight: 16 },
}));
