export * from './access-selectors';
export * from './auth-selectors';
export * from './check-in-selectors';
export * from './snapshot-selectors';
export * from './sync-selectors';
