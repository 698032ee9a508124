import type { ResultPromise } from 'execa';
import treeKill from 'tree-kill';

const runningProcessIds = new Set<number>();
let isExiting = false;

/** Ends each supervised process with its descendants, which npm would leave running. */
export async function stopAndExit(exitCode: number, message?: string): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (message) console.error(message);
  await Promise.all(
    [...runningProcessIds].map(
      (processId) => new Promise((resolve) => treeKill(processId, resolve)),
    ),
  );
  process.exit(exitCode);
}

/** When a supervised process ends by itself, all others are stopped. */
export function superviseProcess(name: string, subprocess: ResultPromise): void {
  const { pid } = subprocess;
  function handleExit(): Promise<void> {
    if (pid) runningProcessIds.delete(pid);
    return stopAndExit(1, `${name} has stopped`);
  }
  if (pid) runningProcessIds.add(pid);
  void subprocess.then(handleExit, handleExit);
}
