export { expect } from '@playwright/test';
export { act, readCase, reportCase } from '../../server/test/support/cases';
export { DAY, HOUR } from '../../server/test/support/clock';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
