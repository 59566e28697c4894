/** The address of a file of the site, which may have been built for a path below the root. */
export const siteUrl = (file: string) => `${process.env.EXPO_BASE_URL ?? ''}/${file}`;
