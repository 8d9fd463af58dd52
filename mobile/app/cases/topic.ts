import type { Topic } from '../navigation/routes';

export type CasesParams = { CaseDetail: { id: string } };

export const casesTopic: Topic = { tabs: [], screens: [] };
