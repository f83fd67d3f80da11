import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { Dialog } from '../../../components/dialogs/Dialog';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Typography } from '../../../components/text/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyleHook, useTheme } from '../../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../../themes/typography';
import { DAYS_PER_PAGE } from '../../../utils/attendance-days';
import { addDays } from '../../../utils/gym-time';
import type { AttendanceDayView } from './useAttendanceDay';

function DayButton({
  date,
  day,
}: {
  date: string;
  day: AttendanceDayView;
}): ReactElement {
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isSelected = date === day.date;
  const numberColor = date === day.today ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long')}
      onPress={() => day.selectDate(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Typography
        variant="caption"
        color={isSelected ? 'onAccent' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {formatDate(date, 'shortWeekday')}
      </Typography>
      <Typography
        variant="subheading"
        color={isSelected ? 'onAccent' : numberColor}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Typography>
      <View
        style={[
          styles.dot,
          day.datesWithCheckIns.includes(date) &&
            (isSelected ? styles.selectedDot : styles.filledDot),
        ]}
      />
    </Touchable>
  );
}

export function DayStrip({ day }: { day: AttendanceDayView }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  /** The date in the open "Go to a date" dialog. */
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const month = formatDate(day.date, 'monthYear');
  const isLatestPage = day.page.to === day.latestDate;

  return (
    <View>
      <View style={styles.controls}>
        <Touchable
          aria-label={`${t('attendance.goToDate.title')}, ${month}`}
          onPress={() => setPickedDate(day.date)}
          style={styles.month}
        >
          <Typography
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={styles.monthLabel}
          >
            {month}
          </Typography>
          <ChevronDown size={18} color={colors.textMuted} />
        </Touchable>
        {!isLatestPage && (
          <PillButton
            label={t('common.today')}
            variant="link"
            isCompact
            style={styles.today}
            onPress={() => day.selectDate(day.today)}
          />
        )}
        <IconButton
          label={t('attendance.earlierWeek')}
          icon={ChevronLeft}
          onPress={() => day.selectDate(addDays(day.date, -DAYS_PER_PAGE))}
        />
        <IconButton
          label={t('attendance.laterWeek')}
          icon={ChevronRight}
          disabled={isLatestPage}
          onPress={() => day.selectDate(addDays(day.date, DAYS_PER_PAGE))}
        />
      </View>
      <View role="radiogroup" aria-label={t('common.day')} style={styles.days}>
        {day.page.dates.map(date => (
          <DayButton key={date} date={date} day={day} />
        ))}
      </View>
      {pickedDate !== null && (
        <Dialog
          icon={CalendarSearch}
          title={t('attendance.goToDate.title')}
          confirmLabel={t('attendance.goToDate.confirm')}
          onConfirm={() => {
            day.selectDate(pickedDate);
            setPickedDate(null);
          }}
          onClose={() => setPickedDate(null)}
        >
          <DateTimeField
            mode="date"
            label={t('common.date')}
            value={pickedDate}
            maximumDate={day.latestDate}
            onChange={setPickedDate}
          />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  monthLabel: { flexShrink: 1 },
  today: { paddingHorizontal: SPACING.sm },
  // In a narrow pane, the days extend into the gutter to keep their touch targets.
  days: {
    width: '100%',
    minWidth: DAYS_PER_PAGE * MIN_TOUCH_TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderRadius: 14,
  },
  selectedDay: { backgroundColor: colors.accent },
  dot: { width: 4, height: 4, marginTop: 2, borderRadius: RADIUS.pill },
  filledDot: { backgroundColor: colors.accentText },
  selectedDot: { backgroundColor: colors.onAccent },
}));
