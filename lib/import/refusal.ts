/** A file from which nothing is imported. The message is for the user, and says what to do. */
export class RefusedCsv extends Error {}
