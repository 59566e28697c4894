import type { KeyValueStorage } from './session-store';

export const mainStorage: KeyValueStorage;
/** For the rep events, which are most of the data. */
export const repStorage: KeyValueStorage;

/** Moves rep events from where an earlier release kept them. They can be read meanwhile. */
export function moveOldRepEvents(): Promise<void>;

/** Asks a browser not to clear the data when it is short of room. It may decline. */
export function requestPersistence(): Promise<void>;
