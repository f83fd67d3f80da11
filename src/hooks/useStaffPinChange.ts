import { signInAgain } from '../redux/actions';
import { useGymId, useStoreDispatch } from '../redux/hooks';
import { isSessionEnded } from '../services/api/api-failure';
import { useChangePinMutation } from '../services/api/staff-api.generated';
import type { LoginRequest } from '../types/api';

type ChangeStaffPin = (staffPin: string, owner: LoginRequest) => Promise<void>;

/** When the session has ended, the returned function first signs the device in as `owner`. */
export function useStaffPinChange(): ChangeStaffPin {
  const dispatch = useStoreDispatch();
  const gymId = useGymId();
  const [changePin] = useChangePinMutation();

  return async function changeStaffPin(staffPin, owner) {
    const { email: ownerEmail, password } = owner;
    const request = {
      gymId,
      changePinRequest: { staffPin, ownerEmail, password },
    };
    try {
      await changePin(request).unwrap();
    } catch (error) {
      if (!isSessionEnded(error)) {
        throw error;
      }
      await dispatch(signInAgain(owner));
      await changePin(request).unwrap();
    }
  };
}
