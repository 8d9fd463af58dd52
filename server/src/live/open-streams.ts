import { can, canSeeCase } from '@vehicle-cases/domain';
import type { BaseLogger } from 'pino';
import type { Notice } from '../platform/feed';
import type { LiveSessions } from '../platform/sessions';
import type { Stream } from './stream';

const PAUSE_BETWEEN_SENDS_MS = 50;
const HEARTBEAT = ':\n\n';
// An event without data is never dispatched.
const GAP = 'event: gap\ndata: {}\n\n';

type ForMember = Extract<Notice, { type: 'alert' | 'alerts_read' }>;
type Changed = Extract<Notice, { type: 'case' | 'vehicle' }>;

/** The streams that are open on this server, and what each is told. */
export class OpenStreams {
  private readonly streams = new Set<Stream>();
  private readonly gathered = new Map<string, Changed[]>();
  private readonly gatheredForMembers = new Map<string, string>();
  private nextSendAt = 0;

  constructor(
    private readonly liveSessions: LiveSessions,
    private readonly log: Pick<BaseLogger, 'warn'>,
  ) {}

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
      case 'vehicle':
        return this.gather(notice);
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

  private tellStaff(orgId: string, text: string): void {
    const staff = this.where(({ member }) => member.org_id === orgId && can(member.role, 'see_all_cases'));
    for (const stream of staff) stream.send(text);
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

  /** A busy moment costs each stream one write, however many cases change in it. */
  private gather(changed: Changed): void {
    this.sendSoon();
    const inOrganisation = this.gathered.get(changed.org_id);
    if (inOrganisation) inOrganisation.push(changed);
    else this.gathered.set(changed.org_id, [changed]);
  }

  private gatherForMember({ type, member_id, ...data }: ForMember): void {
    this.sendSoon();
    const earlier = this.gatheredForMembers.get(member_id) ?? '';
    this.gatheredForMembers.set(member_id, `${earlier}event: ${type}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  private sendSoon(): void {
    if (this.gathered.size + this.gatheredForMembers.size > 0) return;
    setTimeout(() => this.sendGathered(), Math.max(this.nextSendAt - performance.now(), 0)).unref();
  }

  private sendGathered(): void {
    const byOrganisation = new Map(
      [...this.gathered].map(([orgId, all]) => [orgId, { all, whole: Buffer.from(streamEvents(all)) }]),
    );
    this.gathered.clear();
    for (const stream of this.streams) {
      const { member } = stream;
      const own = this.gatheredForMembers.get(member.id);
      if (own) stream.send(own);
      const ours = byOrganisation.get(member.org_id);
      if (!ours) continue;
      const text = can(member.role, 'see_all_cases')
        ? ours.whole
        : streamEvents(
            ours.all.filter((changed) => changed.type === 'vehicle' || changed.reporter_id === member.id),
          );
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

function streamEvents(changes: Changed[]): string {
  const dataOf = (changed: Changed): object =>
    changed.type === 'case' ? { id: changed.id, updated_at: changed.updated_at } : { id: changed.id };
  return changes
    .map((changed) => `event: ${changed.type}\ndata: ${JSON.stringify(dataOf(changed))}\n\n`)
    .join('');
}
