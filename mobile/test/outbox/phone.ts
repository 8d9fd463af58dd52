import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { createHttpCaseApi } from '@vehicle-cases/client';
import type { TestOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import { picture } from '../../../test-support/pictures';
import type { TestServer } from '../../../test-support/server';
import { withLock } from '../../lib/common/lock';
import type { NewDraft } from '../../lib/report/draft';
import { Outbox } from '../../store/outbox/outbox';
import type { OutboxView } from '../../store/outbox/ports';

/** What becomes of one request: `forward` takes it to the real server. */
export type Link = (forward: () => Promise<Response>, kind: 'report' | 'photo') => Promise<Response>;

export const working: Link = (forward) => forward();
export const losingRequest: Link = () => Promise.reject(new Error('Network request failed'));
export const losingReply: Link = (forward, kind) => forward().then(() => losingRequest(forward, kind));
export const answering =
  (status: number, headers: Record<string, string> = {}): Link =>
  async () =>
    Response.json({ code: 'made_up', message: `Answer ${status}` }, { status, headers });

/** What outlasts the app on a device, around the app's own outbox. Its clock moves only when a test says so. */
export class Phone {
  readonly stored = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  /** Every request that left the app, with the phone's time. */
  readonly requests: { kind: 'report' | 'photo'; at: number; token: string }[] = [];
  link: Link = working;
  offline = false;
  now = Date.parse('2027-01-04T08:00:00Z');
  private readonly timers = new Set<{ at: number; call(): void }>();
  private readonly apps = new Set<App>();
  private readonly launched: App[] = [];
  private readonly url: string;

  constructor({ url }: TestServer) {
    this.url = url;
  }

  /** Starts the app for this person's present session, as a launch or a new browser tab does. */
  launch({ id, token }: Person): App {
    // A killed process writes nothing more, sends nothing more, and holds no lock.
    const alive = <Value>(work: () => Value): Value => {
      if (!this.apps.has(app)) throw new Error('The app was killed');
      return work();
    };
    const send: typeof fetch = (url, init) =>
      alive(() => {
        const kind = String(url).endsWith('/photos') ? 'photo' : 'report';
        this.requests.push({ kind, at: this.now, token });
        return this.link(() => fetch(url, init), kind);
      });
    const outbox = new Outbox({
      memberId: id,
      api: createHttpCaseApi({ baseUrl: this.url, token: () => token, fetch: send }),
      storage: {
        getItem: (key) => this.stored.get(key) ?? null,
        keys: () => [...this.stored.keys()],
        setItem: (key, value) => alive(() => this.stored.set(key, value)),
        removeItem: (key) => alive(() => this.stored.delete(key)),
      },
      files: {
        read: async (name) =>
          this.files.has(name) ? new Blob([new Uint8Array(this.files.get(name)!)]) : null,
        remove: async (name) => void alive(() => this.files.delete(name)),
      },
      clock: {
        now: () => this.now,
        after: (ms, call) => {
          const timer = { at: this.now + ms, call };
          this.timers.add(timer);
          return () => this.timers.delete(timer);
        },
      },
      withLock: (name, work) => {
        app.working++;
        return withLock(name, work).finally(() => app.working--);
      },
      isOffline: async () => this.offline,
      onChange: (view) => (app.view = view),
      onFiled: () => undefined,
      onPhotoAdded: () => undefined,
    });
    const kill = (): void => {
      this.apps.delete(app);
      outbox.stop();
    };
    const app: App = { outbox, view: { drafts: [], sending: [] }, working: 0, kill };
    this.apps.add(app);
    this.launched.push(app);
    outbox.start();
    return app;
  }

  /** Lets time pass, and lets each send that falls due run to its end. */
  async wait(ms = 0): Promise<void> {
    const until = this.now + ms;
    for (;;) {
      do await pause(1);
      while (this.launched.some((app) => app.working > 0));
      const [next] = [...this.timers].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at);
      if (!next) break;
      this.now = Math.max(this.now, next.at);
      this.timers.delete(next);
      next.call();
    }
    this.now = until;
  }

  /** A filled-in report. Each photo has a width of its own, by which it can be recognised on the server. */
  async fillIn(
    { vehicles: [vehicle], categories }: TestOrganisation,
    widths: number[] = [],
  ): Promise<NewDraft> {
    const photos = widths.map(() => randomUUID()).map((id) => ({ id, file: `${id}.jpg` }));
    for (const [index, { file }] of photos.entries()) {
      this.files.set(file, await picture(widths[index]).jpeg().toBuffer());
    }
    const payload = {
      vehicle_id: vehicle.id,
      category_id: categories.damage.id,
      description: 'The left mirror is cracked',
      drivable: true,
      odometer_km: null,
      lat: null,
      lng: null,
      location_text: null,
      reported_at: new Date(this.now).toISOString(),
    };
    return { client_id: randomUUID(), payload, vehicle, category: categories.damage, photos };
  }
}

export interface App {
  outbox: Outbox;
  view: OutboxView;
  working: number;
  kill(): void;
}

/** The person's cases on the server, by number: each one's `client_id` and the widths of its photos. */
export async function filedBy({ database }: TestServer, { id }: Person): Promise<[string, number[]][]> {
  return database.asOwner(async (db) => {
    const cases = await db
      .selectFrom('cases')
      .selectAll()
      .where('reporter_id', '=', id)
      .orderBy('number')
      .execute();
    const photos = await db.selectFrom('photos').select(['case_id', 'width']).orderBy('width').execute();
    return cases.map((row) => [
      row.client_id,
      photos.filter((p) => p.case_id === row.id).map((p) => p.width),
    ]);
  });
}
