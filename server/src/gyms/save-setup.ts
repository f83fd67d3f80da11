import type { StaffCaller } from '../auth/access.js';
import { confirmPassword } from '../auth/password-checks.js';
import { verifyPin } from '../auth/secrets.js';
import { replaceLadder } from '../belts/replace-ladder.js';
import type { AppContext } from '../context.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { ApiError, createFieldError } from '../http/api-error.js';
import { getGym, updateGym, updateStaffPin } from './gym-queries.js';
import type { SetupReply, SetupRequest } from './gym-schemas.js';

export async function saveSetup(
  context: AppContext,
  caller: StaffCaller,
  setup: SetupRequest,
): Promise<SetupReply> {
  const { gymId } = caller;
  const { staffPin, password, belts, knownBeltIds, ...gymFields } = setup;
  if (password !== undefined) {
    await confirmPassword(context, caller, password);
  }
  return runGymTransaction(context.database, gymId, async transaction => {
    const { staffPinHash } = await getGym(transaction, gymId);
    if (!staffPin && !staffPinHash) {
      throw createFieldError('staffPin', 'is required until the gym has a PIN');
    }
    // Sending the current PIN is no change, so the first setup can be retried without a password.
    if (staffPin && !(staffPinHash && verifyPin(staffPinHash, staffPin))) {
      if (staffPinHash && password === undefined) {
        throw new ApiError(
          'wrong_password',
          'password is required to change staffPin',
        );
      }
      await updateStaffPin(transaction, gymId, staffPin);
    }
    return {
      gym: await updateGym(transaction, gymId, gymFields),
      belts: await replaceLadder(
        transaction,
        gymId,
        { belts, knownBeltIds },
        context.getNow(),
      ),
    };
  });
}
