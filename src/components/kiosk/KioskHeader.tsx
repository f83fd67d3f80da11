import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { useLayout } from '../../hooks/useLayout';
import type { CurrentSchedule } from '../../hooks/useScheduleState';
import { useStoreSelector } from '../../redux/hooks';
import { selectAccount, selectHasSnapshot } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import type { ClassOccurrence } from '../../utils/class-windows';
import { getGymTime } from '../../utils/gym-time';
import { SearchField } from '../inputs/SearchField';
import { Typography } from '../text/Typography';
import { KioskNotices } from './KioskNotices';
import { NoClassHeader } from './NoClassHeader';
import { OpenClassHeader } from './OpenClassHeader';

interface KioskHeaderProps {
  schedule: CurrentSchedule;
  shownClass: ClassOccurrence | undefined;
  query: string;
  onChangeQuery(query: string): void;
  onChooseClass(occurrence: ClassOccurrence): void;
}

/** The open class after `shownClass`, wrapping around, so that repeated taps visit each one. */
function findOfferedClass(
  openClasses: ClassOccurrence[],
  shownClass: ClassOccurrence,
): ClassOccurrence | undefined {
  const nextIndex = (openClasses.indexOf(shownClass) + 1) % openClasses.length;
  return openClasses.length > 1 ? openClasses[nextIndex] : undefined;
}

export const KioskHeader = memo(function KioskHeaderContent({
  schedule,
  shownClass,
  query,
  onChangeQuery,
  onChooseClass,
}: KioskHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { isTablet } = useLayout();
  const { leftPadding, rightPadding, sideHeaderWidth } = useKioskLayout();
  const hasSnapshot = useStoreSelector(selectHasSnapshot);
  const gymName = useStoreSelector(state => selectAccount(state)?.gymName);

  const clock = (
    <Typography
      variant="subheading"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
    >
      {formatTime(getGymTime(schedule.nowMs, schedule.timeZone))}
    </Typography>
  );

  return (
    <View
      style={[
        styles.header,
        isTablet && styles.tabletHeader,
        { paddingLeft: leftPadding },
        sideHeaderWidth === null
          ? { paddingRight: rightPadding }
          : { width: sideHeaderWidth },
      ]}
    >
      {!hasSnapshot && (
        <Typography variant="title" role="heading">
          {gymName}
        </Typography>
      )}
      {hasSnapshot && !shownClass && (
        <NoClassHeader schedule={schedule} clock={clock} />
      )}
      {shownClass && (
        <OpenClassHeader
          shownClass={shownClass}
          offeredClass={findOfferedClass(schedule.openClasses, shownClass)}
          clock={clock}
          searchField={
            <SearchField
              label={t('kiosk.search')}
              value={query}
              onChangeText={onChangeQuery}
            />
          }
          onChooseClass={onChooseClass}
        />
      )}
      <KioskNotices nowMs={schedule.nowMs} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: 14 },
  tabletHeader: {
    gap: SPACING.lg,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
});
