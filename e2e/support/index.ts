export { expect } from '@playwright/test';
export { act, readCase, reportCase } from '../../test-support/cases';
export { DAY, HOUR } from '../../test-support/clock';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
