export * from './builders';
export { generateData, type DataSize } from './generator/generateData';
export type { Fault, FaultKind } from './http/faults';
export type { RecordedRequest } from './http/recordRequests';
export { startStandInServer, type StandInServer } from './startStandInServer';
export type * from './types';
