import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectGymId } from './selectors';
import type { StoreDispatch, StoreState } from './types';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

/** For screens that are mounted while signed in. It keeps the id while they unmount after a sign-out. */
export function useGymId(): string {
  const gymId = useStoreSelector(selectGymId);
  const gymIdAtMount = useRef(gymId).current;
  const lastKnownGymId = gymId ?? gymIdAtMount;
  if (lastKnownGymId === null) {
    throw new Error('useGymId requires a signed-in account');
  }
  return lastKnownGymId;
}
