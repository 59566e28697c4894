import type { Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: Name) => button(page, name).click();

/** History names a bottom tab and a page within it. The bottom bar comes last. */
export const tab = (page: Page, name: Name) => page.getByRole('tab', { name, exact: true }).last();
export const openTab = (page: Page, name: Name) => tab(page, name).click();
