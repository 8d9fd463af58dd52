import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createHttpCaseApi, type CaseApi } from '@vehicle-cases/client';
import type { Role } from '@vehicle-cases/domain';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { TestIssuer } from '../../../test-support/test-issuer';
import { emptyPostgres } from '../../../test-support/database';
import { lastLine, Program, run, scratchFolder, type Ending, type Env } from './program';

export interface Server {
  program: Program;
  url: string;
  port: string;
}

/** Someone who is signed in, and can call any of the servers. */
export interface User {
  token: string;
  on(server: Pick<Server, 'url'>): CaseApi;
}

/** What an operator sets up, reached only through the program and its API. It ends with its test. */
export class Installation {
  /** Without a URL, on a new database beside TEST_DATABASE_URL. */
  static async create(databaseUrl?: string): Promise<Installation> {
    const database = databaseUrl ? { url: databaseUrl, drop() {} } : await emptyPostgres();
    const issuer = await TestIssuer.start();
    onTestFinished(async () => void (await Promise.all([issuer.stop(), database.drop()])));
    return new Installation(issuer, database.url, join(await scratchFolder(), 'photos'));
  }

  private constructor(
    readonly issuer: TestIssuer,
    readonly databaseUrl: string,
    readonly photoDir: string,
  ) {}

  /** A command that is given only the database and the photo store. */
  run(args: string[], env: Env = {}): Promise<Ending> {
    return run(args, { DATABASE_URL: this.databaseUrl, PHOTO_DIR: this.photoDir, ...env });
  }

  serverSettings(): Env {
    return {
      DATABASE_URL: this.databaseUrl,
      PHOTO_DIR: this.photoDir,
      GOOGLE_ISSUER: this.issuer.url,
      GOOGLE_CLIENT_ID: this.issuer.clientId,
      GOOGLE_CLIENT_SECRET: this.issuer.clientSecret,
      RATE_LIMIT_PER_MINUTE: '1000000',
    };
  }

  async serve(env: Env = {}): Promise<Server> {
    const port = env.PORT ?? String(await getPort({ host: '127.0.0.1' }));
    const program = new Program(['serve'], { ...this.serverSettings(), ...env, PORT: port });
    await program.printed(/Server listening/);
    return { program, port, url: `http://127.0.0.1:${port}` };
  }

  /** A new user, who joins with the code if there is one. */
  async signIn(server: Server, code?: string): Promise<User> {
    const idToken = await this.issuer.idToken({ sub: randomUUID() });
    const user = userWith((await userWith('').on(server).auth.signIn(idToken)).token);
    if (code) await user.on(server).auth.redeem(code);
    return user;
  }

  /** An organisation with one vehicle. Gives its admin. */
  async found(server: Server): Promise<User> {
    const made = await this.run([
      'create-org',
      '--name',
      'Sample Haulage',
      '--time-zone',
      'Europe/Stockholm',
    ]);
    const admin = await this.signIn(server, lastLine(made));
    const { depots, vehicles } = admin.on(server);
    const depot = await depots.create({ name: 'North' });
    await vehicles.create({ depot_id: depot.id, registration: 'ABC-123', make: 'Volvo', model: 'FH16' });
    return admin;
  }

  async enrol(server: Server, admin: User, role: Role): Promise<User> {
    return this.signIn(server, (await admin.on(server).invites.create({ role })).code);
  }
}

export function userWith(token: string): User {
  return { token, on: ({ url }) => createHttpCaseApi({ baseUrl: url, token: () => token || null }) };
}
