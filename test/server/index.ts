export * from './in-memory-server';
export { buildErrorReply } from './replies';
export { createNetworkSwitches, type NetworkSwitches } from './transport';
export type * from './types';
