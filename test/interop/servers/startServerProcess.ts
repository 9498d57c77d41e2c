import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SERVER_HOST = '127.0.0.1';

// FUXA and Node-RED both log their URL once they are listening.
const LISTENING_PATTERN = /running (?:at )?http:\/\/127\.0\.0\.1:(\d+)\//;

type ReceivedRequest = { method: string; url: string; authorization?: string };

type ServerProcessOptions = {
  modulePath: string;
  /** `--userDir` with a temporary directory is appended. */
  commandArguments?: string[];
  environment?: Record<string, string>;
  /** File content by path in the temporary directory. */
  files: Record<string, string>;
};

export type ServerProcess = {
  /** Rejects with the output of the process if it exits before it listens. */
  waitForPort: () => Promise<number>;
  countRequests: (predicate: (request: ReceivedRequest) => boolean) => number;
  close: () => Promise<void>;
};

export function toSettingsModule(settings: object): string {
  return `module.exports = ${JSON.stringify({ ...settings, uiHost: SERVER_HOST, uiPort: 0 })};`;
}

function createUserDirectory(files: Record<string, string>): string {
  const userDirectory = mkdtempSync(path.join(tmpdir(), 'walkdown-interop-'));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(userDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return userDirectory;
}

export function startServerProcess(options: ServerProcessOptions): ServerProcess {
  const { modulePath, commandArguments = [], environment, files } = options;
  const userDirectory = createUserDirectory(files);
  const child = fork(modulePath, [...commandArguments, '--userDir', userDirectory], {
    cwd: userDirectory,
    env: { NODE_ENV: 'production', PATH: process.env.PATH, HOME: userDirectory, ...environment },
    execArgv: ['--require', path.join(__dirname, 'reportRequests.js')],
    silent: true,
  });
  const closed = once(child, 'close');

  const requests: ReceivedRequest[] = [];
  child.on('message', (request: ReceivedRequest) => requests.push(request));

  const listeningPort = new Promise<number>((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk) => {
        output += chunk;
        const port = output.match(LISTENING_PATTERN)?.[1];
        if (port) resolve(Number(port));
      });
    }
    child.on('close', (exitCode) => reject(new Error(`${modulePath} exited with code ${exitCode}:\n${output}`)));
  });

  return {
    waitForPort: () => listeningPort,
    countRequests: (predicate) => requests.filter(predicate).length,
    close: async () => {
      child.kill('SIGKILL');
      await closed;
      rmSync(userDirectory, { recursive: true, force: true });
    },
  };
}
