export type { CaseCalls } from './api/cases';
export { ApiRefusal, ApiUnreachable } from './api/error';
export { listAll, type FleetCalls, type Listing } from './http/admin';
export { createHttpCaseApi, type CaseApi } from './http/case-api';
export type { HttpOptions } from './http/transport';
export {
  checkRecord,
  extendsCheckpoint,
  type RecordQuestion,
  type RecordVerdict,
  type SoundRecord,
} from './record/check';
