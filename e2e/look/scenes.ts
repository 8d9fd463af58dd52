import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { Language } from '@vehicle-cases/domain';
import type * as Locales from '../../mobile/lib/locales';
import type { EnglishTexts } from '../../mobile/lib/locales';
import { picture } from '../../test-support/pictures';
import { expect } from '../support';
import type { Sample, Who } from './sample';

type Step = (page: Page, texts: EnglishTexts) => Promise<unknown>;

/** A screen, dialog or sheet. It starts at an address, or without one goes on from the scene before. */
export interface Scene {
  name: string;
  address?: string;
  steps?: Step[];
  /** It stays a skeleton. */
  loading?: boolean;
}

// The app's package is CommonJS to Node.
const { textsIn }: typeof Locales = createRequire(import.meta.url)('../../mobile/lib/locales/index.ts');
const PHOTO = await picture(640, 480).jpeg().toBuffer();
const escape: Step = (page) => page.keyboard.press('Escape');
const stall: Step = (page) => page.route(/\/cases\?/, () => undefined);
const next = press((t) => t.common.next);
const selectCases = press((t) => t.bulk.select);
const selectAll = press((t) => t.bulk.selectAll);

export const SCENES: Record<Who, Scene[]> = {
  visitor: [{ name: 'Sign-in', address: 'sign-in' }],
  newcomer: [{ name: 'Join, refused', address: 'join', steps: [press((t) => t.session.join.submit)] }],
  founder: [
    { name: 'Home, before set-up', address: 'home' },
    { name: 'History, loading', steps: [stall, press((t) => t.common.tabs.History, 'tab')], loading: true },
    { name: 'Alerts, empty', address: 'alerts' },
    { name: 'Vehicles, empty', address: 'admin/vehicles' },
  ],
  otherReporter: [
    { name: 'Home, empty', address: 'home' },
    { name: 'Report, refused', address: 'report', steps: [next] },
    { name: 'Vehicle chooser', steps: [press((t) => t.report.vehicle)] },
    { name: 'Report, subject', steps: [press(() => 'ABC-123'), press((t) => t.common.kind.damage, 'radio')] },
    { name: 'Report, details refused', steps: [next, press((t) => t.common.no, 'radio'), next] },
    { name: 'Camera', steps: [press((t) => t.report.photos.camera)] },
    { name: 'Report, photos', steps: [escape, type((t) => t.report.description), pickPhoto] },
    { name: 'Report, review', steps: [next] },
    { name: 'Home, unfinished report', steps: [press((t) => t.report.later)] },
    { name: 'Resume question', steps: [press((t) => t.report.title)] },
    { name: 'Discard question', steps: [escape, press((t) => t.report.drafts.discard)] },
    {
      name: 'Home, offline with a draft',
      steps: [escape, press((t) => t.report.drafts.continue), goOffline, press((t) => t.report.submit)],
    },
    { name: 'History, not loaded', steps: [press((t) => t.common.tabs.History, 'tab')] },
    { name: 'Profile, offline', steps: [press((t) => t.common.tabs.Profile, 'tab')] },
    { name: 'Sign-out question', steps: [press((t) => t.session.signOut.action)] },
  ],
  reporter: [
    { name: 'Home, reporter', address: 'home' },
    { name: 'Check a vehicle', steps: [press((t) => t.vehicles.check.other)] },
    { name: 'Case, reporter', address: 'cases/:working' },
    { name: 'Photo viewer', steps: [press((t) => before('{{', t.report.photos.numbered))] },
    { name: 'Not available', address: 'unavailable' },
  ],
  handler: [
    { name: 'Home, handler', address: 'home' },
    { name: 'Case list', address: 'cases' },
    { name: 'Filter sheet', steps: [press((t) => t.cases.filter.title)] },
    { name: 'Chooser in a sheet', steps: [press((t) => t.cases.filter.vehicle)] },
    { name: 'Filtered list', address: 'case-list?depot=:depot&flag=overdue&severity=high' },
    { name: 'History', address: 'history' },
    { name: 'Case, new', address: 'cases/:fresh' },
    { name: 'Action sheet', steps: [press((t) => t.handling.more)] },
    { name: 'Assign', steps: [press((t) => t.handling.action.assign)] },
    { name: 'Set severity', address: 'cases/:fresh/set_severity' },
    { name: 'Take out of turn', address: 'cases/:fresh/take' },
    {
      name: 'Resolve, refused',
      address: 'cases/:working/resolve',
      steps: [press((t) => t.handling.confirm.resolve)],
    },
    {
      name: 'Correct, refused',
      address: 'cases/:working/correct',
      steps: [press((t) => t.handling.correct.confirm)],
    },
    { name: 'Mark as duplicate', address: 'cases/:fresh/duplicate?to=:working' },
    { name: 'Wait for parts', address: 'cases/:working/wait' },
    { name: 'Hand back', address: 'cases/:working/hand_back' },
    { name: 'Add photo', address: 'cases/:working/photo', steps: [pickPhoto] },
    { name: 'Add note', address: 'cases/:working/note', steps: [type((t) => t.handling.note.label)] },
    { name: 'Case, with a note', steps: [press((t) => t.handling.note.confirm)] },
    { name: 'PDF question', steps: [press((t) => t.handling.more), press((t) => t.handling.exportPdf)] },
    { name: 'Lift the stop', address: 'cases/:working/set_off_road' },
    { name: 'Case, closed', address: 'cases/:closed' },
    { name: 'Case, missing', address: 'cases/:depot' },
    { name: 'Profile', address: 'profile' },
    { name: 'Devices', address: 'profile/devices' },
    { name: 'Nothing selected', address: 'selected/assign' },
    { name: 'Selection', address: 'cases', steps: [selectCases, selectAll] },
    {
      name: 'Rate many',
      steps: [press((t) => t.bulk.action.set_severity), press((t) => t.common.severity.low, 'radio')],
    },
    {
      name: 'Assign many',
      steps: [
        press((t) => t.common.cancel),
        press((t) => t.handling.action.assign),
        press(() => 'Mats', 'radio'),
      ],
    },
    { name: 'Triage', address: 'triage' },
    {
      name: 'Triage, assignee',
      steps: [press((t) => t.triage.assignToo, 'checkbox'), press((t) => t.common.severity.low)],
    },
    { name: 'Triage, finished', steps: [press((t) => t.triage.skip), press((t) => t.triage.skip)] },
    {
      name: 'Result of many',
      address: 'cases',
      steps: [
        selectCases,
        selectAll,
        press((t) => t.handling.action.assign),
        press(() => 'Mats', 'radio'),
        press((t) => before('{{', t.bulk.confirm.assign_other)),
      ],
    },
    { name: 'Alerts', address: 'home', steps: [press((t) => t.alerts.title)] },
  ],
  admin: [
    { name: 'Home, admin', address: 'home' },
    { name: 'Check a vehicle, staff', steps: [press((t) => t.vehicles.check.open)] },
    { name: 'Overview', address: 'overview' },
    { name: 'Depot chooser', steps: [press((t) => before('{{', t.cases.filter.chooseDepot))] },
    { name: 'Statistics', address: 'statistics?level=organisation' },
    { name: 'Definition', steps: [press((t) => before('{{', t.statistics.explain))] },
    { name: 'Statistics, custom', address: 'statistics?level=depot&id=:depot&period=custom' },
    { name: 'Off the road', address: 'off-road' },
    { name: 'Check record', address: 'check-record/:working' },
    { name: 'Erase', address: 'erase/:working/1' },
    { name: 'Vehicle, stopped', address: 'vehicles/:vehicle' },
    { name: 'Export history', steps: [press((t) => t.pdf.history.action)] },
    { name: 'Delete account', address: 'profile', steps: [press((t) => t.erasure.account.action)] },
    { name: 'Admin', address: 'admin' },
    { name: 'Depots', address: 'admin/depots' },
    { name: 'Depot', address: 'admin/depots/:depot' },
    { name: 'Deactivate question', steps: [press((t) => t.admin.deactivate)] },
    { name: 'Vehicles', address: 'admin/vehicles' },
    { name: 'Vehicle, refused', address: 'admin/vehicles/new', steps: [press((t) => t.common.save)] },
    { name: 'Import', address: 'admin/vehicles/import' },
    { name: 'Import, preview', steps: [pickFleetList] },
    { name: 'Categories', address: 'admin/categories' },
    { name: 'Category', address: 'admin/categories/:category' },
    { name: 'Members', address: 'admin/members' },
    { name: 'Member', address: 'admin/members/:member' },
    { name: 'Deactivate and move', steps: [press((t) => t.admin.deactivate)] },
    { name: 'New member', address: 'admin/members/new' },
    { name: 'Invites', address: 'admin/invites' },
    { name: 'New invite', address: 'admin/invites/new' },
    { name: 'Invite', address: 'admin/invites/:code' },
    { name: 'Revoke question', steps: [press((t) => t.admin.invites.revoke)] },
    { name: 'New API key', address: 'admin/api-keys/new' },
    {
      name: 'API key',
      steps: [
        (page, t) => page.getByRole('textbox', { name: t.admin.field.name }).fill('Sample telematics'),
        press((t) => t.admin.apiKeys.add),
        (page) => page.getByTestId('api-key-token').waitFor(),
      ],
    },
    { name: 'API keys', address: 'admin/api-keys' },
    { name: 'SLA', address: 'admin/sla' },
    { name: 'Log', address: 'admin/log' },
    { name: 'Organisation', address: 'admin/organisation' },
    { name: 'Leave question', steps: [type(() => ''), press((t) => t.common.back)] },
  ],
};

export async function enter(page: Page, scene: Scene, { ids }: Sample, language: Language): Promise<void> {
  const texts = textsIn(language) as EnglishTexts;
  if (scene.address) await page.goto(scene.address.replace(/:(\w+)/g, (_, name: string) => ids[name]!));
  for (const step of scene.steps ?? []) await step(page, texts);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(scene.loading ? 1 : 0);
  await page.evaluate(() => document.fonts.ready);
}

/** The first control, in the top dialog if there is one, whose name begins so. */
function press(
  name: (texts: EnglishTexts) => string,
  role: 'button' | 'radio' | 'tab' | 'checkbox' = 'button',
): Step {
  return async (page, texts) => {
    const dialog = page.getByRole('dialog').last();
    const within = (await dialog.count()) > 0 ? dialog : page;
    await within
      .getByRole(role, { name: new RegExp(`^${name(texts)}`) })
      .first()
      .click();
  };
}

function type(name: (texts: EnglishTexts) => string): Step {
  return (page, texts) =>
    page
      .getByRole('textbox', { name: name(texts) })
      .first()
      .fill('Spegeln hänger löst');
}

function before(mark: string, text: string): string {
  return text.split(mark)[0]!;
}

async function pickPhoto(page: Page, texts: EnglishTexts): Promise<void> {
  const gallery = page.getByRole('button', { name: texts.report.photos.gallery });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), gallery.click()]);
  await chooser.setFiles({ name: 'mirror.jpg', mimeType: 'image/jpeg', buffer: PHOTO });
  await page.getByRole('button', { name: texts.report.photos.remove.replace('{{number}}', '1') }).waitFor();
}

async function pickFleetList(page: Page, texts: EnglishTexts): Promise<void> {
  const list =
    'Regnr;Internnr;Märke;Årsmodell;Depå;Färg\nABC 123;007;Scania;;;\nNY 1;;Ford;2020;Hamnen;\nNY 2;;;;;Röd';
  const choose = page.getByRole('button', { name: texts.spreadsheets.choose });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose.click()]);
  await chooser.setFiles({ name: 'fordonslista.csv', mimeType: 'text/csv', buffer: Buffer.from(list) });
  await page.getByRole('heading', { name: texts.spreadsheets.columns }).waitFor();
}

function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}
