// Each tab of a browser keeps its own copy of the data in memory, so only one may run the app.

/** Resolves with whether this tab now owns the data. On a phone it always does. */
export function claimData(): Promise<boolean>;

/** Takes the data from the tab that owns it, which stops. */
export function takeDataOver(): Promise<boolean>;
