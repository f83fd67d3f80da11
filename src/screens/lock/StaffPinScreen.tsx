import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityView } from '../../components/layout/ActivityView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import {
  PIN_PAD_IDLE_TIMEOUT_MS,
  UNLOCK_FORM_IDLE_TIMEOUT_MS,
} from '../../constants/staff-lock';
import { useAdapters } from '../../hooks/useAdapters';
import { ActivityContext, useIdleTimeout } from '../../hooks/useIdleTimeout';
import { requestSync, unlockStaffArea } from '../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectGym } from '../../redux/selectors';
import { clearPinAttempts } from '../../services/lock/pin-attempt-store';
import type { RootScreenProps } from '../../types/navigation';
import { NewPinSheet } from './NewPinSheet';
import { PasswordUnlock } from './PasswordUnlock';
import { PinPad } from './PinPad';

export function StaffPinScreen({
  navigation,
}: RootScreenProps<'StaffPin'>): ReactElement {
  const dispatch = useStoreDispatch();
  const { storage } = useAdapters();
  const gym = useStoreSelector(selectGym);
  const [isResettingPin, setIsResettingPin] = useState(false);
  const isFormShown = isResettingPin || !gym?.staffPinHash;
  const reportActivity = useIdleTimeout(
    isFormShown ? UNLOCK_FORM_IDLE_TIMEOUT_MS : PIN_PAD_IDLE_TIMEOUT_MS,
    close,
  );

  // The PIN may have been changed on another device since the last refresh.
  useEffect(() => {
    void dispatch(requestSync());
  }, [dispatch]);

  function close(): void {
    navigation.popTo('KioskHome');
  }

  function unlock(): void {
    // A check that finishes after the screen has closed must not open the staff area.
    if (navigation.isFocused()) {
      clearPinAttempts(storage.device);
      dispatch(unlockStaffArea());
    }
  }

  return (
    <ActivityContext value={reportActivity}>
      <ScreenFrame>
        <ActivityView style={styles.fill}>
          {gym?.staffPinHash && gym.staffPinLength ? (
            <PinPad
              key={gym.staffPinHash}
              pinHash={gym.staffPinHash}
              pinLength={gym.staffPinLength}
              onAccept={unlock}
              onCancel={close}
              onForgotPin={() => setIsResettingPin(true)}
            />
          ) : (
            <PasswordUnlock onAccept={unlock} onCancel={close} />
          )}
        </ActivityView>
        {isResettingPin && (
          <NewPinSheet
            onSaved={unlock}
            onClose={() => setIsResettingPin(false)}
          />
        )}
      </ScreenFrame>
    </ActivityContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
