import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  /** Resolves once the process has exited. */
  stopProcess: (signal: NodeJS.Signals) => Promise<void>;
};

/** Runs the production server with `node <nodeArguments>` from the repository's root, by default on a free loopback port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: join(import.meta.dirname, '../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PORT: '0',
      PUBLIC_URL: 'http://localhost',
      SMTP_URL: 'smtp://smtp.invalid',
      MAIL_FROM: 'hello@sorrel.test',
      INFERENCE_URL: 'http://inference.invalid/v1',
      INFERENCE_MODEL: 'local',
      ...environment,
    },
  });
  const exit = once(child, 'exit');

  async function stopProcess(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/^Sorrel server listening on (.+)/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    child.once('exit', code =>
      reject(new Error(`the server exited with code ${code} before listening`)),
    );
  });
  return { url, child, stopProcess };
}
