/** A random UUID. */
export function newId(): string;
