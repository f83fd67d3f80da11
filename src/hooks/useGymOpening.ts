import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { signInToGym, unlockStaffArea } from '../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../redux/hooks';
import {
  selectHasSnapshot,
  selectIsStaffUnlocked,
  selectSlots,
} from '../redux/selectors';
import type { StoreState } from '../redux/types';
import { clearPinAttempts } from '../services/lock/pin-attempt-store';
import { useAdapters } from './useAdapters';

export interface GymOpening {
  /**
   * `loading`: signed in, but the snapshot that decides the first screen is pending.
   * `unscheduled`: sign-in found no schedule and unlocked the staff area, which has not locked since.
   */
  phase: 'idle' | 'loading' | 'unscheduled';
  /** The last step of signing in. Rejects with an `ApiFailure`. */
  openGym(gymId: string): Promise<void>;
}

export function useGymOpening(): GymOpening {
  const dispatch = useStoreDispatch();
  const store = useStore<StoreState>();
  const { storage } = useAdapters();
  const isStaffUnlocked = useStoreSelector(selectIsStaffUnlocked);
  const [phase, setPhase] = useState<GymOpening['phase']>('idle');

  useEffect(() => {
    if (!isStaffUnlocked) {
      setPhase('idle');
    }
  }, [isStaffUnlocked]);

  async function openGym(gymId: string): Promise<void> {
    setPhase('loading');
    try {
      await dispatch(signInToGym(gymId));
    } catch (error) {
      setPhase('idle');
      throw error;
    }
    clearPinAttempts(storage.device);
    const state = store.getState();
    if (selectHasSnapshot(state) && selectSlots(state).length === 0) {
      dispatch(unlockStaffArea());
      setPhase('unscheduled');
    } else {
      setPhase('idle');
    }
  }

  return { phase, openGym };
}
