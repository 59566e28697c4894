import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { defaultSettings, type Settings } from '@/lib/model/settings';
import { mergeSettings, withoutUnchanged } from '@/lib/model/settings-changes';
import { localeWeekStartsOn, sessionStore } from './storage';

interface SettingsState {
  settings: Settings;
  /** Changes that are in effect, and that storage has yet to take. */
  unwritten: Partial<Settings>;
  /** Their last write failed. The next `update` or load tries again. */
  failed: boolean;
  /** Takes effect at once, and never rejects. Targets and goals that it does not name stay. */
  update(changes: Partial<Settings>): Promise<void>;
}

export const useSettings = create<SettingsState>((set, get) => ({
  settings: defaultSettings(localeWeekStartsOn),
  unwritten: {},
  failed: false,

  async update(asked) {
    const changes = withoutUnchanged(get().settings, asked);
    const unwritten = mergeSettings(get().unwritten, changes);
    if (Object.keys(unwritten).length === 0) return;
    set({ settings: mergeSettings(get().settings, changes), unwritten, failed: false });
    try {
      await sessionStore.setSettings(unwritten);
      // A later change writes these again, with its own.
      if (get().unwritten === unwritten) set({ unwritten: {} });
    } catch (error) {
      noteFault('Settings', error);
      if (get().unwritten === unwritten) set({ failed: true });
    }
  },
}));

/** What was changed while storage was being read stays in effect. */
export function showStoredSettings(stored: Settings) {
  const { unwritten, failed, update } = useSettings.getState();
  useSettings.setState({ settings: mergeSettings(stored, unwritten) });
  if (failed) void update({});
}

/** Storage is about to be cleared. */
export const forgetSettings = () => useSettings.setState({ unwritten: {}, failed: false });
