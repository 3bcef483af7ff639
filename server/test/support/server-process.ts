import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The built server as a child process. It can be started again after it has exited. */
export class ServerProcess {
  /** Set only while the process is listening. */
  url = undefined;
  /** The exit code or signal of each finished run. */
  exitReasons = [];
  /** Standard output and standard error of all runs. */
  logLines = [];

  constructor(nodeArguments, environment) {
    this.nodeArguments = nodeArguments;
    this.environment = { MAIL_FROM: 'hourwell@example.test', PORT: '0', ...environment };
  }

  async start(environmentOverrides = {}) {
    const child = spawn(process.execPath, this.nodeArguments, {
      env: { ...this.environment, ...environmentOverrides },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    this.child = child;
    this.exited = once(child, 'close').then(([code, signal]) => {
      this.url = undefined;
      this.exitReasons.push(code ?? signal);
      return code ?? signal;
    });
    createInterface(child.stderr).on('line', (line) => this.logLines.push(line));
    this.url = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        this.logLines.push(line);
        const match = /listening at (http:[^"]+)/.exec(line);
        if (match) resolve(match[1]);
      });
      this.exited.then((reason) =>
        reject(
          new Error(`Server exited with ${reason} during start:\n${this.logLines.join('\n')}`),
        ),
      );
    });
  }

  /** Sends `signal`, and resolves with the exit code or the terminating signal. */
  stop(signal = 'SIGTERM') {
    this.url = undefined;
    this.child?.kill(signal);
    return this.exited;
  }
}
