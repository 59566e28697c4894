import type { ReactElement } from 'react';

/** Leads to the place where the camera can be allowed. */
export function OpenSettingsButton(): ReactElement;
