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

interface LaterClassOfferProps {
  result: CheckInResult;
  openClasses: ClassOccurrence[];
  onAccept(occurrence: ClassOccurrence): void;
}

/** Someone who arrives during one class may be early for the next. Renders nothing when no later class is open to them. */
export function LaterClassOffer({
  result,
  openClasses,
  onAccept,
}: LaterClassOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const laterClass = useStoreSelector(state =>
    openClasses.find(
      ({ startsAtMs, sessionId }) =>
        startsAtMs > result.occurrence.startsAtMs &&
        !selectIsCheckedIn(state, sessionId, result.student.id),
    ),
  );
  if (!laterClass) {
    return null;
  }
  const classValues = {
    title: laterClass.title,
    time: formatTime(laterClass.startTime),
  };
  return (
    <View style={styles.container}>
      <ClassOfferButton
        label={t(
          result.checkIn ? 'kiosk.hereFor' : 'kiosk.alsoCheckIn',
          classValues,
        )}
        actionLabel={result.checkIn ? t('kiosk.switchClass') : undefined}
        onPress={() => onAccept(laterClass)}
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
