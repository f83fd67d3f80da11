import {
  startTransition,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GridPlaceholder } from '../../components/kiosk/GridPlaceholder';
import { KioskFooter } from '../../components/kiosk/KioskFooter';
import { KioskHeader } from '../../components/kiosk/KioskHeader';
import {
  StudentGrid,
  type StudentGridHandle,
} from '../../components/kiosk/StudentGrid';
import { UndoButton } from '../../components/kiosk/UndoButton';
import { ActivityView } from '../../components/layout/ActivityView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import {
  CLASS_CHOICE_TIMEOUT_MS,
  KIOSK_IDLE_TIMEOUT_MS,
} from '../../constants/kiosk';
import { useCheckInFlow } from '../../hooks/useCheckInFlow';
import { useExpiringState } from '../../hooks/useExpiringState';
import { ActivityContext, useIdleTimeout } from '../../hooks/useIdleTimeout';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { useScheduleState } from '../../hooks/useScheduleState';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStoreSelector } from '../../redux/hooks';
import { selectActiveRoster } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { Student } from '../../types/api';
import type { ClassOccurrence } from '../../utils/class-windows';
import { searchRoster } from '../../utils/names';
import { StaffCorner } from '../lock/StaffCorner';
import { ConfirmationScreen } from './ConfirmationScreen';

export function KioskHomeScreen(): ReactElement {
  const schedule = useScheduleState();
  const roster = useStoreSelector(selectActiveRoster);
  const hasSideHeader = useKioskLayout().sideHeaderWidth !== null;
  const gridRef = useRef<StudentGridHandle>(null);
  const [typedQuery, setTypedQuery] = useState('');
  const chosenSessionId = useExpiringState<string>();

  const { openClasses } = schedule;
  const shownClass =
    openClasses.find(({ sessionId }) => sessionId === chosenSessionId.value) ??
    openClasses[0];
  // The search field exists only while a class is open.
  const query = shownClass ? typedQuery : '';
  const matchingRoster = useMemo(
    () => searchRoster(roster, query),
    [roster, query],
  );

  const changeQuery = useStableCallback((text: string) => {
    setTypedQuery(text);
    gridRef.current?.scrollToTop();
  });
  const reportActivity = useIdleTimeout(KIOSK_IDLE_TIMEOUT_MS, () => {
    Keyboard.dismiss();
    changeQuery('');
  });
  const flow = useCheckInFlow(openClasses, () => {
    Keyboard.dismiss();
    // Confirmation is painted first; the grid behind it is rebuilt afterwards.
    startTransition(() => {
      setTypedQuery('');
      chosenSessionId.clearValue();
    });
  });

  const checkIn = useStableCallback((student: Student) => {
    if (shownClass) {
      flow.checkIn(student, shownClass);
    }
  });
  const chooseClass = useStableCallback(({ sessionId }: ClassOccurrence) =>
    chosenSessionId.setValue(sessionId, CLASS_CHOICE_TIMEOUT_MS),
  );

  return (
    <ActivityContext value={reportActivity}>
      <ActivityView style={styles.fill}>
        <View
          // Otherwise each change of `aria-hidden` unflattens this view, which reattaches the whole grid.
          collapsable={false}
          aria-hidden={flow.result !== null}
          style={styles.fill}
        >
          <ScreenFrame>
            <View style={[styles.fill, hasSideHeader && styles.row]}>
              <KioskHeader
                schedule={schedule}
                shownClass={shownClass}
                query={query}
                onChangeQuery={changeQuery}
                onChooseClass={chooseClass}
              />
              <View
                style={[styles.fill, hasSideHeader && styles.gridBesideHeader]}
              >
                {matchingRoster.length > 0 ? (
                  <StudentGrid
                    ref={gridRef}
                    roster={matchingRoster}
                    sessionId={shownClass?.sessionId ?? null}
                    onPressStudent={checkIn}
                  />
                ) : (
                  <GridPlaceholder
                    query={query}
                    onClearQuery={() => changeQuery('')}
                  />
                )}
              </View>
              <StaffCorner />
            </View>
            <KioskFooter isUndoVisible={flow.undoOffer !== null} />
          </ScreenFrame>
        </View>
        {flow.result && (
          <ConfirmationScreen
            key={flow.result.occurrence.sessionId}
            result={flow.result}
            openClasses={openClasses}
            onAcceptClassOffer={flow.acceptClassOffer}
            onDismiss={flow.dismiss}
          />
        )}
        {flow.undoOffer && (
          <UndoButton
            key={flow.undoOffer.checkInId}
            firstName={flow.undoOffer.firstName}
            onPress={flow.undo}
          />
        )}
      </ActivityView>
    </ActivityContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  gridBesideHeader: { paddingTop: SPACING.md },
});
