import fs from 'node:fs';

const SAMPLE_EVERY_MS = 20;

const read = (pid: number, file: string): string => fs.readFileSync(`/proc/${pid}/${file}`, 'utf8');

/** The first process below `pid` whose command starts with `name`. Linux only. */
export function findDescendant(pid: number, name: string): number | undefined {
  if (read(pid, 'comm').startsWith(name)) return pid;
  return fs
    .readdirSync(`/proc/${pid}/task`)
    .flatMap((thread) => read(pid, `task/${thread}/children`).split(' ').filter(Boolean))
    .map((child) => findDescendant(Number(child), name))
    .find((found) => found !== undefined);
}

/** A process's anonymous and shared memory in MB: what the system cannot take back without killing it. */
function ownMegabytes(pid: number): number {
  const kilobytes = [...read(pid, 'status').matchAll(/^Rss(?:Anon|Shmem):\s+(\d+)/gm)];
  return kilobytes.reduce((sum, [, size]) => sum + Number(size) / 1024, 0);
}

/** A process's memory, in MB. */
export interface MemoryWatch {
  now(): number;
  peak(): number;
  stop(): void;
}

/** Samples a process's memory until it is stopped. */
export function watchMemory(pid: number): MemoryWatch {
  const now = (): number => ownMegabytes(pid);
  let peak = now();
  const timer = setInterval(() => (peak = Math.max(peak, now())), SAMPLE_EVERY_MS);
  return { now, peak: () => peak, stop: () => clearInterval(timer) };
}
