import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { defaultSettings, type Settings } from '@/lib/model/settings';
import { sessionStore } from './storage';

interface SettingsState {
  settings: Settings;
  /** Changes that are in effect but could not be stored. The next `update` tries them again. */
  unsaved: Partial<Settings> | null;
  /** Takes effect at once, and never rejects. */
  update(changes: Partial<Settings>): Promise<void>;
}

export const useSettings = create<SettingsState>((set, get) => ({
  settings: defaultSettings(1),
  unsaved: null,

  async update(changes) {
    const toStore = { ...get().unsaved, ...changes };
    set({ settings: { ...get().settings, ...changes }, unsaved: null });
    try {
      await sessionStore.setSettings(toStore);
    } catch (error) {
      noteFault('Settings', error);
      // The values now in effect, since a later change may have overtaken this one.
      const failed = Object.entries(get().settings).filter(([name]) => name in toStore);
      set({ unsaved: { ...get().unsaved, ...Object.fromEntries(failed) } });
    }
  },
}));
