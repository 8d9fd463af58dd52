import { refusal } from '@vehicle-cases/domain';
import { ApiUnreachable } from '../api/error';
import { refuse } from './refuse';

/** `request` and `reply` are lost on the way there or back; `server` answers 500. */
type Failure = 'request' | 'reply' | 'server';

/** The pretend network in front of the in-memory API. It can be told to fail, delay or go offline. */
export class MemoryLink {
  offline = false;
  delayMs = 0;
  private readonly failures: Failure[] = [];

  failNext(failure: Failure): void {
    this.failures.push(failure);
  }

  async carry<Answer>(call: () => Answer): Promise<Answer> {
    if (this.offline) throw new ApiUnreachable('network');
    const failure = this.failures.shift();
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (failure === 'request') throw new ApiUnreachable('network');
    if (failure === 'server') refuse(refusal('internal'));
    const answer = call();
    if (failure === 'reply') throw new ApiUnreachable('timeout');
    return structuredClone(answer);
  }
}
