import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../components/buttons/IconButton';
import { PillButton } from '../components/buttons/PillButton';
import { BrandMark } from '../components/layout/BrandMark';
import { Typography } from '../components/text/Typography';
import { useLayout } from '../hooks/useLayout';
import { createStyleHook } from '../hooks/useTheme';
import { lockStaffArea } from '../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../redux/hooks';
import { selectGym } from '../redux/selectors';
import { useSyncHealth } from '../screens/settings/sync/useSyncHealth';
import { SPACING } from '../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../themes/typography';
import { StaffTabButtons } from './StaffTabButtons';

function GymSummary(): ReactElement {
  const styles = useStyles();
  const gymName = useStoreSelector(state => selectGym(state)?.name);
  const { text, tone } = useSyncHealth();
  return (
    <View style={styles.gymSummary}>
      <Typography
        variant="bodyStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {gymName}
      </Typography>
      <Typography
        variant="caption"
        color={tone === 'accent' ? 'textMuted' : tone}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.syncText}
      >
        {text}
      </Typography>
    </View>
  );
}

/** The tablet's tab bar. In portrait it is narrow, which leaves room for two panes. */
export function StaffRail({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { isWideTablet, hasLargeText } = useLayout();
  const kioskAction = {
    label: t(hasLargeText ? 'common.kioskButton' : 'common.backToKiosk'),
    icon: Lock,
    onPress: () => dispatch(lockStaffArea()),
  };
  return (
    <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.rail}>
      <View
        style={[
          styles.content,
          isWideTablet ? styles.wideContent : styles.narrowContent,
        ]}
      >
        <View style={styles.brand}>
          <BrandMark size={38} />
          {isWideTablet && <GymSummary />}
        </View>
        <StaffTabButtons
          state={state}
          navigation={navigation}
          placement="rail"
          isLabelBesideIcon={isWideTablet}
        />
        {isWideTablet ? (
          <PillButton
            {...kioskAction}
            variant="secondary"
            style={styles.kioskButton}
          />
        ) : (
          <View style={styles.brand}>
            <IconButton {...kioskAction} variant="secondary" />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  rail: {
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { flex: 1, gap: SPACING.xl, paddingTop: 28, paddingBottom: 20 },
  wideContent: { width: 212, paddingHorizontal: 14 },
  narrowContent: { width: 96, paddingHorizontal: 6 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: 6,
  },
  gymSummary: { flex: 1 },
  syncText: { fontSize: 12 },
  kioskButton: { paddingHorizontal: SPACING.md },
}));
