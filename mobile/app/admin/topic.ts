import type { Topic } from '../navigation/routes';

export type AdminParams = { Admin: undefined };

export const adminTopic: Topic = { screens: [] };
