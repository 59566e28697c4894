import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`, whose `env.TZ` the engine never reads.
const { env } = runInThisContext('process');

/** Runs `work` with `zone` as the real local time zone. */
export function inTimeZone<Result>(zone: string, work: () => Result): Result {
  const before = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}
