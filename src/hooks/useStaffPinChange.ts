import { signInAgain } from '../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../redux/hooks';
import { selectGymId } from '../redux/selectors';
import { isSessionEnded } from '../services/api/api-failure';
import { useChangePinMutation } from '../services/api/staff-api.generated';
import type { Credentials } from '../services/auth/auth-requests';

type ChangeStaffPin = (staffPin: string, owner: Credentials) => Promise<void>;

/** When the session has ended, the returned function first signs the device in as `owner`. */
export function useStaffPinChange(): ChangeStaffPin {
  const dispatch = useStoreDispatch();
  const gymId = useStoreSelector(selectGymId) ?? '';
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
