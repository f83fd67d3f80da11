import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';
import { useStoreSelector } from '../../redux/hooks';
import { selectCheckInCount } from '../../redux/selectors';
import { RADIUS, SPACING } from '../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import type { ClassOccurrence } from '../../utils/class-windows';
import { Badge } from '../feedback/Badge';
import { Typography } from '../text/Typography';
import { ClassOfferButton } from './ClassOfferButton';

/** A longer title gets a smaller size, so that it rarely needs a second line. */
const MAX_SHORT_TITLE_LENGTH = 18;

interface OpenClassHeaderProps {
  shownClass: ClassOccurrence;
  /** Another class whose window is open. */
  offeredClass: ClassOccurrence | undefined;
  clock: ReactNode;
  searchField: ReactNode;
  onChooseClass(occurrence: ClassOccurrence): void;
}

export function OpenClassHeader({
  shownClass,
  offeredClass,
  clock,
  searchField,
  onChooseClass,
}: OpenClassHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const { isTablet, isWideTablet } = useLayout();
  const styles = useStyles();
  const checkInCount = useStoreSelector(state =>
    selectCheckInCount(state, shownClass.sessionId),
  );
  const countText = t('kiosk.checkedInCount', { count: checkInCount });
  const timeRange = formatTimeRange(shownClass.startTime, shownClass.endTime);
  const isLongTitle = shownClass.title.length > MAX_SHORT_TITLE_LENGTH;
  const tabletTitleStyle = isLongTitle ? styles.mediumTitle : styles.largeTitle;
  const phoneTitleStyle = isLongTitle ? styles.smallTitle : styles.mediumTitle;

  return (
    <View style={isTablet ? styles.tabletHeader : styles.phoneHeader}>
      <View style={isTablet && styles.tabletTexts}>
        <View style={styles.status}>
          <View style={styles.statusDot} />
          <Typography
            variant="overline"
            style={styles.statusText}
            color="accentText"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {t(isWideTablet ? 'kiosk.checkInOpen' : 'kiosk.tapYourName')}
          </Typography>
        </View>
        <View style={isTablet && styles.tabletTitleRow}>
          <Typography
            variant="title"
            role="heading"
            numberOfLines={2}
            style={isTablet ? tabletTitleStyle : phoneTitleStyle}
          >
            {shownClass.title}
          </Typography>
          <Typography
            color="textMuted"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={isTablet && styles.tabletTimeRange}
          >
            {isTablet ? timeRange : `${timeRange} · ${countText}`}
          </Typography>
        </View>
        {offeredClass && (
          <View style={[styles.offer, isTablet && styles.tabletOffer]}>
            <ClassOfferButton
              label={t('kiosk.hereFor', {
                title: offeredClass.title,
                time: formatTime(offeredClass.startTime),
              })}
              onPress={() => onChooseClass(offeredClass)}
            />
          </View>
        )}
      </View>
      <View style={isTablet && styles.tabletControls}>
        {isTablet && (
          <View style={styles.counters}>
            <Badge icon={Users} label={countText} />
            {clock}
          </View>
        )}
        {searchField}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  phoneHeader: { gap: SPACING.md },
  tabletHeader: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xl,
  },
  tabletTexts: { flex: 1 },
  tabletControls: { width: '36%', maxWidth: 320, gap: 10 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  statusText: { flexShrink: 1 },
  statusDot: {
    width: 9,
    height: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  tabletTitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 18,
  },
  largeTitle: { fontSize: 46, lineHeight: 60, letterSpacing: -1.2 },
  mediumTitle: {
    flexShrink: 1,
    fontSize: 32,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  smallTitle: { fontSize: 24, lineHeight: 31 },
  tabletTimeRange: { fontSize: 24, lineHeight: 32 },
  offer: { marginTop: SPACING.md },
  tabletOffer: { alignItems: 'flex-start' },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
}));
