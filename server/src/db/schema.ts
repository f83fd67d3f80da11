export * from './account-tables.js';
export * from './attendance-tables.js';
export * from './gym-tables.js';
