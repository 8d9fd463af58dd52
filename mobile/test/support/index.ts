export { openAs, press, restartApp, type } from './app';
export { network } from './device/network';
export { apiOf, makeOrganisation, makePerson, reportCase, runWorker, signInAgain } from './server';
export type { Person, TestOrganisation } from './server';
