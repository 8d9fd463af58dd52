import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { startTrial } from '../trial/trial';
import { stopSignal } from './stop-signal';

export async function trial({ reset, webFolder }: { reset: boolean; webFolder: string }): Promise<void> {
  const folder = resolve(process.env.TRIAL_DIR?.trim() || '.trial');
  const running = await startTrial({
    folder,
    port: process.env.PORT,
    reset,
    webFolder,
    onProgress: console.log,
  });
  if (!existsSync(webFolder))
    console.log('The web app is not built, so only the API answers. `npm start` builds it.');
  const stopped = stopSignal();
  console.log(
    `\nThe trial is ready. Open it in a browser, and stop it with Ctrl-C:\n\n  ${running.address}\n`,
  );
  await stopped;
  await running.close();
}
