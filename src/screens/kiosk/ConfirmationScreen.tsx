import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getConfirmationSizes } from '../../components/confirmation/confirmation-sizes';
import { DisplayText } from '../../components/confirmation/DisplayText';
import {
  getProgressHeadline,
  splitHeadline,
} from '../../components/confirmation/progress-headline';
import { ProgressSummary } from '../../components/confirmation/ProgressSummary';
import { ResultMark } from '../../components/confirmation/ResultMark';
import { SlidingBelt } from '../../components/confirmation/SlidingBelt';
import { OtherClassOffer } from '../../components/confirmation/OtherClassOffer';
import { ENTRANCE_ANIMATION_DURATION_MS } from '../../constants/kiosk';
import { useAdapters } from '../../hooks/useAdapters';
import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import type { CheckInResult } from '../../hooks/useCheckInFlow';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSyncDelayed } from '../../hooks/useIsSyncDelayed';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { useLayout } from '../../hooks/useLayout';
import { useStudentProgress } from '../../hooks/useStudentProgress';
import { createStyleHook } from '../../hooks/useTheme';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsCheckInPending } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { ClassOccurrence } from '../../utils/class-windows';
import { applyOpacity } from '../../utils/colors';
import { fitText } from '../../utils/text-fit';

const TINT_OPACITIES = [0.3, 0.08, 0];
const TINT_LOCATIONS = [0, 0.45, 1];
const MIN_NAME_SIZE_RATIO = 0.72;

interface ConfirmationScreenProps {
  result: CheckInResult;
  openClasses: ClassOccurrence[];
  onAcceptClassOffer(occurrence: ClassOccurrence): void;
  onDismiss(): void;
}

/**
 * Confirmation, and Already Checked In when `result` has no new check-in. It lies
 * over Kiosk Home instead of being a route, so it appears in the frame after the tap.
 */
export function ConfirmationScreen({
  result,
  openClasses,
  onAcceptClassOffer,
  onDismiss,
}: ConfirmationScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatRank } = useFormatters();
  const { Gradient } = useAdapters();
  const styles = useStyles();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const { footerHeight } = useKioskLayout();
  const entrance = useAnimationProgress(ENTRANCE_ANIMATION_DURATION_MS);
  const { checkIn, occurrence } = result;
  const studentProgress = useStudentProgress(result.student.id);
  const isPending = useStoreSelector(
    state =>
      checkIn !== null && selectIsCheckInPending(state, checkIn.checkInId),
  );
  const isSyncing = useIsSyncDelayed(
    checkIn && isPending ? Date.parse(checkIn.createdAt) : null,
  );

  const classValues = {
    title: occurrence.title,
    time: formatTime(occurrence.startTime),
  };
  const status = checkIn
    ? t('kiosk.checkedInTo', classValues)
    : t('kiosk.alreadyCheckedIn');
  const rank =
    studentProgress &&
    formatRank(studentProgress.belt.name, studentProgress.student.stripes);
  const headline =
    studentProgress &&
    splitHeadline(getProgressHeadline(t, studentProgress.progress)).join('');
  const announcement = [
    result.student.displayName,
    status,
    rank,
    headline,
  ].join('. ');
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );

  if (!studentProgress) {
    return null;
  }
  const { student, belt, progress } = studentProgress;
  const sizes = getConfirmationSizes(layout);
  const nameFit = fitText(student.displayName, layout.width - 2 * SPACING.xl, {
    min: Math.round(sizes.name * MIN_NAME_SIZE_RATIO),
    max: sizes.name,
  });

  return (
    <Pressable
      testID="confirmation"
      accessible={false}
      tabIndex={-1}
      onPress={onDismiss}
      onAccessibilityEscape={onDismiss}
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + footerHeight },
      ]}
    >
      <Gradient
        colors={TINT_OPACITIES.map(opacity =>
          applyOpacity(belt.colorHex, opacity),
        )}
        locations={TINT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.content, { gap: sizes.gap }]}>
        <View style={styles.identity}>
          {sizes.mark > 0 && (
            <ResultMark
              size={sizes.mark}
              isNewCheckIn={!!checkIn}
              entrance={entrance}
            />
          )}
          <View>
            <DisplayText
              variant="title"
              role="heading"
              fontSize={nameFit.fontSize}
              allowFontScaling={false}
              style={{ letterSpacing: nameFit.fontSize * -0.025 }}
            >
              {student.displayName}
            </DisplayText>
            <DisplayText
              variant={checkIn ? 'body' : 'bodyStrong'}
              fontSize={sizes.status}
              numberOfLines={2}
            >
              {isSyncing ? t('kiosk.checkedInToSyncing', classValues) : status}
            </DisplayText>
          </View>
        </View>
        <View style={{ gap: sizes.gap / 2 }}>
          <SlidingBelt
            belt={belt}
            stripes={student.stripes}
            height={sizes.belt}
            length={layout.width * sizes.beltLength}
            entrance={entrance}
          />
          <DisplayText
            variant="overline"
            color="textMuted"
            fontSize={sizes.caption - 1}
          >
            {rank}
          </DisplayText>
        </View>
        <ProgressSummary
          progress={progress}
          sizes={sizes}
          isNewCheckIn={!!checkIn}
          entrance={entrance}
        />
      </View>
      <OtherClassOffer
        result={result}
        openClasses={openClasses}
        onAccept={onAcceptClassOffer}
      />
    </Pressable>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { backgroundColor: colors.background, overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'center' },
  identity: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
}));
