import type { Page } from '@playwright/test';
import { storedEntries } from '@/testing/history-generator';
import type { SessionWithReps } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import type { SessionStore } from '@/lib/storage/session-store';

interface Seed {
  sets?: SessionWithReps[];
  settings?: Partial<Settings>;
  /** Anything else, such as challenges or a draft. */
  more?: (store: SessionStore) => Promise<unknown>;
}

/** Fills the browser's store before the page's first load. A reload keeps what the app changed. */
export async function seedStore(page: Page, { sets = [], settings, more }: Seed) {
  const entries = await storedEntries(sets, async (store) => {
    if (settings) await store.setSettings(settings);
    await more?.(store);
  });
  await page.addInitScript((json) => {
    if (!location.protocol.startsWith('http') || localStorage.getItem('seeded')) return;
    for (const [key, value] of JSON.parse(json)) localStorage.setItem(key, value);
    localStorage.setItem('seeded', 'yes');
  }, JSON.stringify(entries));
}
