import type { ChildProcess } from 'node:child_process';

/** Resolves the address that a server process logs once it listens, then discards its output. */
export function waitForListeningUrl(serverProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    function handleOutput(output: Buffer): void {
      const url = /Server listening at (http:\/\/[\d.:]+)/.exec(output.toString())?.[1];
      if (!url) return;
      serverProcess.stdout?.off('data', handleOutput).resume();
      resolve(url);
    }

    serverProcess.stdout?.on('data', handleOutput);
    serverProcess.on('exit', (code) => reject(new Error(`the server exited with code ${code}`)));
  });
}
