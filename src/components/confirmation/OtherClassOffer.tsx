import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckInResult } from '../../hooks/useCheckInFlow';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsCheckedIn } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { ClassOccurrence } from '../../utils/class-windows';
import { ClassOfferButton } from '../kiosk/ClassOfferButton';

interface OtherClassOfferProps {
  result: CheckInResult;
  openClasses: ClassOccurrence[];
  onAccept(occurrence: ClassOccurrence): void;
}

/**
 * A new check-in may be early for a later class, and a student who is already
 * checked in may add any open class. Renders nothing when there is none to offer.
 */
export function OtherClassOffer({
  result,
  openClasses,
  onAccept,
}: OtherClassOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const otherClass = useStoreSelector(state =>
    openClasses.find(
      ({ startsAtMs, sessionId }) =>
        (!result.checkIn || startsAtMs > result.occurrence.startsAtMs) &&
        !selectIsCheckedIn(state, sessionId, result.student.id),
    ),
  );
  if (!otherClass) {
    return null;
  }
  const classValues = {
    title: otherClass.title,
    time: formatTime(otherClass.startTime),
  };
  return (
    <View style={styles.container}>
      <ClassOfferButton
        label={t(
          result.checkIn ? 'kiosk.hereFor' : 'kiosk.alsoCheckIn',
          classValues,
        )}
        actionLabel={result.checkIn ? t('kiosk.switchClass') : undefined}
        onPress={() => onAccept(otherClass)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
