export { unlockStaffArea } from './slices/auth-slice';
export { updatePreferences } from './slices/preferences-slice';
export {
  signIn,
  signInAgain,
  signInToGym,
  signOut,
} from './thunks/auth-thunks';
export { checkInStudent, undoCheckIn } from './thunks/check-in-thunks';
export { dismissOperation, retryOperation } from './thunks/queue-thunks';
export { lockStaffArea, requestSync } from './thunks/sync-thunks';
