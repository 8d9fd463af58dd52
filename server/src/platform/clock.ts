/** The source of every business time. Queries get it as a parameter, and never call `now()`. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();
