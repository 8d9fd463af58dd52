import { can, canSeeCase } from '@vehicle-cases/domain';
import type { BaseLogger } from 'pino';
import type { Notice } from '../platform/feed';
import type { LiveSessions } from '../platform/sessions';
import type { Stream } from './stream';
import { VehicleReader, type ReadVehicles } from './vehicle-reader';

const PAUSE_BETWEEN_SENDS_MS = 50;
const HEARTBEAT = ':\n\n';
// An event without data is never dispatched.
const GAP = 'event: gap\ndata: {}\n\n';

type ForMember = Extract<Notice, { type: 'alert' | 'alerts_read' }>;

/** What one organisation's streams are about to be told. */
interface Gathered {
  forStaff: string;
  /** Each is for the reporter that it names, or else for all. They get ids and versions alone. */
  forReporters: { text: string; reporterId?: string }[];
}

/** The streams that are open on this server, and what each is told. */
export class OpenStreams {
  private readonly streams = new Set<Stream>();
  private readonly gathered = new Map<string, Gathered>();
  private readonly gatheredForMembers = new Map<string, string>();
  private readonly vehicles: VehicleReader;
  private nextSendAt = 0;

  constructor(
    private readonly liveSessions: LiveSessions,
    readVehicles: ReadVehicles,
    private readonly log: Pick<BaseLogger, 'warn'>,
  ) {
    this.vehicles = new VehicleReader(
      readVehicles,
      (orgId, notice) => (this.gatherFor(orgId).forStaff += streamEvent('vehicle', notice)),
      log,
    );
  }

  countFor(tokenHash: string): number {
    return this.where((stream) => stream.tokenHash === tokenHash).length;
  }

  add(stream: Stream): void {
    this.streams.add(stream);
    // Access may have been taken away between the request's own check and now.
    void this.recheck([stream]);
  }

  forget(stream: Stream): void {
    this.streams.delete(stream);
  }

  hear(notice: Notice): void {
    switch (notice.type) {
      case 'case':
        return this.gatherCase(notice);
      case 'vehicle':
        return this.gatherVehicle(notice);
      case 'session_ended':
        return this.end(this.where((stream) => stream.tokenHash === notice.token_hash));
      case 'member_changed':
        return this.end(this.where((stream) => stream.member.id === notice.member_id));
      case 'admin_change':
        return this.tellStaff(notice.org_id, GAP);
      case 'erasure':
        return this.tellOfErasure(notice);
      case 'alert':
      case 'alerts_read':
        return this.gatherForMember(notice);
      case 'gap':
        return this.tellAll(GAP);
    }
  }

  beat(): void {
    this.tellAll(HEARTBEAT);
  }

  endAll(): void {
    this.end([...this.streams]);
  }

  private staffOf(orgId: string): Stream[] {
    return this.where(({ member }) => member.org_id === orgId && can(member.role, 'see_all_cases'));
  }

  private tellStaff(orgId: string, text: string): void {
    for (const stream of this.staffOf(orgId)) stream.send(text);
  }

  private tellOfErasure({ org_id, reporter_id, for_everyone }: Extract<Notice, { type: 'erasure' }>): void {
    const told = this.where(
      ({ member }) =>
        member.org_id === org_id && (for_everyone || canSeeCase(member, { reporter_id: reporter_id ?? '' })),
    );
    for (const stream of told) stream.send(GAP);
  }

  private tellAll(text: string): void {
    for (const stream of this.streams) stream.send(text);
    void this.recheck([...this.streams]);
  }

  /** Catches what no notice told of: a session that expired, or a change whose notice was lost. */
  private async recheck(streams: Stream[]): Promise<void> {
    if (streams.length === 0) return;
    try {
      const roles = await this.liveSessions(streams.map((stream) => stream.tokenHash));
      this.end(streams.filter((stream) => roles.get(stream.tokenHash) !== stream.member.role));
    } catch (error) {
      this.log.warn({ err: error }, 'the sessions of open streams could not be checked');
      // Their readers fall back on polling, which checks the session each time.
      this.end(streams);
    }
  }

  private gatherCase({
    org_id,
    reporter_id,
    id,
    updated_at,
    listings,
  }: Extract<Notice, { type: 'case' }>): void {
    if (this.streams.size === 0) return;
    const gathered = this.gatherFor(org_id);
    gathered.forStaff += streamEvent('case', { id, updated_at, listings });
    if (reporter_id === null) return;
    gathered.forReporters.push({ text: streamEvent('case', { id, updated_at }), reporterId: reporter_id });
  }

  private gatherVehicle({ org_id, id }: Extract<Notice, { type: 'vehicle' }>): void {
    this.gatherFor(org_id).forReporters.push({ text: streamEvent('vehicle', { id }) });
    const [staff] = this.staffOf(org_id);
    if (staff) this.vehicles.read(staff.member, id);
  }

  /** A busy moment costs each stream one write, however many cases change in it. */
  private gatherFor(orgId: string): Gathered {
    this.sendSoon();
    const gathered = this.gathered.get(orgId) ?? { forStaff: '', forReporters: [] };
    this.gathered.set(orgId, gathered);
    return gathered;
  }

  private gatherForMember({ type, member_id, ...data }: ForMember): void {
    this.sendSoon();
    const earlier = this.gatheredForMembers.get(member_id) ?? '';
    this.gatheredForMembers.set(member_id, earlier + streamEvent(type, data));
  }

  private sendSoon(): void {
    if (this.gathered.size + this.gatheredForMembers.size > 0) return;
    setTimeout(() => this.sendGathered(), Math.max(this.nextSendAt - performance.now(), 0)).unref();
  }

  private sendGathered(): void {
    const byOrganisation = new Map(
      [...this.gathered].map(([orgId, ours]) => [orgId, { ...ours, forStaff: Buffer.from(ours.forStaff) }]),
    );
    this.gathered.clear();
    for (const stream of this.streams) {
      const { member } = stream;
      const own = this.gatheredForMembers.get(member.id);
      if (own) stream.send(own);
      const ours = byOrganisation.get(member.org_id);
      if (!ours) continue;
      const text = can(member.role, 'see_all_cases')
        ? ours.forStaff
        : ours.forReporters
            .filter(({ reporterId = member.id }) => reporterId === member.id)
            .map((event) => event.text)
            .join('');
      if (text.length > 0) stream.send(text);
    }
    this.gatheredForMembers.clear();
    this.nextSendAt = performance.now() + PAUSE_BETWEEN_SENDS_MS;
  }

  private end(streams: Stream[]): void {
    for (const stream of streams) if (this.streams.delete(stream)) stream.end();
  }

  private where(matches: (stream: Stream) => boolean): Stream[] {
    return [...this.streams].filter(matches);
  }
}

function streamEvent(name: string, data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}
