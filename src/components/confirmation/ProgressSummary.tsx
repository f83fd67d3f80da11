import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Text, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../themes/metrics';
import { FONTS } from '../../themes/typography';
import type { Progress } from '../../utils/progress';
import { ProgressSegments } from '../belts/ProgressSegments';
import type { ConfirmationSizes } from './confirmation-sizes';
import { DisplayText } from './DisplayText';
import { getProgressHeadline, splitHeadline } from './progress-headline';

/** The width of the segments, in ems of the headline. */
const SEGMENTS_WIDTH_EM = 13.3;
/** Fits either half of the promotion line, which is too long for a phone. */
const BROKEN_HEADLINE_WIDTH_EM = 12;

interface ProgressSummaryProps {
  progress: Progress;
  sizes: ConfirmationSizes;
  isNewCheckIn: boolean;
  entrance: Animated.Value;
}

function PromotionMedal({
  size,
  entrance,
}: {
  size: number;
  entrance: Animated.Value;
}): ReactElement {
  const { colors } = useTheme();
  const inputRange = [0, 0.4, 0.75, 1];
  const scale = entrance.interpolate({
    inputRange,
    outputRange: [0, 0, 1.25, 1],
  });
  const rotate = entrance.interpolate({
    inputRange,
    outputRange: ['-30deg', '-30deg', '10deg', '0deg'],
  });
  return (
    <Animated.View style={{ transform: [{ scale }, { rotate }] }}>
      <Award size={size} strokeWidth={1.75} color={colors.accentText} />
    </Animated.View>
  );
}

export function ProgressSummary({
  progress,
  sizes,
  isNewCheckIn,
  entrance,
}: ProgressSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [before, emphasized, after] = splitHeadline(
    getProgressHeadline(t, progress),
  );
  const { isTablet, isShort } = useLayout();
  const breaksAfterDash =
    progress.kind === 'promotion' && !isTablet && !isShort;
  const newestFill = entrance.interpolate({
    inputRange: [0, 0.5, 0.8, 1],
    outputRange: [0, 0, 0.85, 1],
  });

  return (
    <View style={[styles.summary, { gap: sizes.headline * 0.3 }]}>
      <DisplayText
        variant="title"
        fontSize={sizes.headline}
        style={[
          styles.headline,
          breaksAfterDash && {
            maxWidth: sizes.headline * BROKEN_HEADLINE_WIDTH_EM,
          },
        ]}
      >
        {before}
        <Text style={styles.emphasis}>{emphasized}</Text>
        {after}
      </DisplayText>
      {progress.kind === 'promotion' ? (
        <PromotionMedal size={sizes.headline * 1.7} entrance={entrance} />
      ) : (
        <>
          <View
            style={[
              styles.segments,
              { maxWidth: sizes.headline * SEGMENTS_WIDTH_EM },
            ]}
          >
            <ProgressSegments
              classCount={progress.classCount}
              requiredCount={progress.requiredCount}
              newestFill={isNewCheckIn ? newestFill : 1}
            />
          </View>
          {progress.isAwardDue ? (
            <DisplayText
              variant="bodyStrong"
              color="accentText"
              fontSize={sizes.status}
            >
              {t('kiosk.stripeDue')}
            </DisplayText>
          ) : (
            <DisplayText color="textMuted" fontSize={sizes.caption}>
              {t('common.classProgress', {
                classCount: progress.classCount,
                count: progress.requiredCount,
              })}
            </DisplayText>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  summary: { alignItems: 'center', paddingHorizontal: SPACING.xl },
  headline: { fontFamily: FONTS.semiBold },
  emphasis: { color: colors.accentText },
  segments: { width: '100%', marginTop: SPACING.xs },
}));
