import * as screens from './deferred-screens';

export interface DeferredScreensState {
  screens?: typeof screens;
  /** Given when they could not be fetched. */
  retry?: () => void;
}

/** A phone has them in its bundle. */
export function useDeferredScreens(): DeferredScreensState {
  return { screens };
}

export function useDeferredScreensPrefetch(): void {}
