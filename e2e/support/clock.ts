import { TestClock } from '../../test-support/clock';

/** The server's clock. It keeps running from wherever a test puts it, as the app expects of a server. */
export class RunningClock extends TestClock {
  private offset = 0;

  override readonly now = (): Date => new Date(Date.now() + this.offset);

  override set(time: string | Date): void {
    this.offset = new Date(time).getTime() - Date.now();
  }

  override advance(ms: number): void {
    this.offset += ms;
  }

  reset(): void {
    this.offset = 0;
  }
}
