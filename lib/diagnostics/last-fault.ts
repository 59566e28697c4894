let last: string | null = null;

/** Keeps the latest fault for the Diagnostics page, until the app closes. */
export function noteFault(part: string, cause?: unknown): void {
  last = cause === undefined ? part : `${part}: ${String(cause)}`;
}

export const lastFault = (): string | null => last;
