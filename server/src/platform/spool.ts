import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Refusal } from '@vehicle-cases/domain';
import { refuse } from './errors';
import { refuseAsBusy } from './fair-queue';

const RETRY_SECONDS = 30;

/**
 * An upload on disk, while it arrives and waits for its turn. The file loses its name before the first byte is
 * written, so the system frees it when it is closed or the server dies, and there is no copy for an erasure to miss.
 */
export class Spool {
  private size = 0;
  private isClosed = false;

  private constructor(
    private readonly file: FileHandle,
    private readonly failed: (cause: unknown) => never,
  ) {}

  /** `unavailable` is the answer when the disk fails. */
  static async open(unavailable: Refusal): Promise<Spool> {
    const failed = (cause: unknown): never =>
      refuse(unavailable, { cause, retryAfterSeconds: RETRY_SECONDS });
    const path = join(tmpdir(), `vehicle-cases-upload-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600).catch(failed);
    await unlink(path).catch((cause: unknown) => file.close().then(() => failed(cause)));
    return new Spool(file, failed);
  }

  /**
   * It only copies to the system's cache. Handed to Node's four threads instead, the pieces of many uploads would
   * wait in memory, ahead of everyone else's work.
   */
  append(bytes: Buffer): void {
    const { fd } = this.handle();
    try {
      appendFileSync(fd, bytes);
    } catch (cause) {
      this.failed(cause);
    }
    this.size += bytes.length;
  }

  async read(): Promise<Buffer> {
    const bytes = Buffer.allocUnsafeSlow(this.size);
    const { bytesRead } = await this.handle().read(bytes, 0, this.size, 0).catch(this.failed);
    return bytes.subarray(0, bytesRead);
  }

  /** It cannot lose anything that is still wanted, so it does not fail. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.file.close().catch(() => null);
  }

  /** It is closed early only when its sender has gone. */
  private handle(): FileHandle {
    return this.isClosed ? refuseAsBusy() : this.file;
  }
}
