export { expect } from '@playwright/test';
export {
  GYM_TIME_ZONE,
  GymClient,
  STAFF_PIN,
} from '../../dev/server/gym-client';
export { expectAccessible } from './accessibility';
export * from './actions';
export { TODAY } from './clock';
export * from './controls';
export { getSessionId, test } from './fixtures';
export { runCreateOwnerCommand } from './owner-command';
