export { unlockStaffArea } from './slices/auth-slice';
export { selectGym, signIn, signInAgain, signOut } from './thunks/auth-thunks';
export { checkInStudent, undoCheckIn } from './thunks/check-in-thunks';
export { lockStaffArea, updatePreferences } from './thunks/device-thunks';
export { dismissOperation, retryOperation } from './thunks/queue-thunks';
export { requestSync } from './thunks/sync-thunks';
