import type { ReactNode } from 'react';

/** Home's word on the web app's installation. A phone app has none. */
export function InstallNotices(): ReactNode;
