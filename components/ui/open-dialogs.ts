import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface DialogProps {
  title: string;
  message?: string;
  /** Android's back button, and Escape in a browser. */
  onDismiss: () => void;
  /** An action is under way that cannot be stopped: the buttons are off, and the dialog stays. */
  busy?: boolean;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** By id, in the order in which they opened. */
export const useOpenDialogs = create(() => new Map<string, DialogProps>());

export function showDialog(id: string, props: DialogProps) {
  useOpenDialogs.setState((open) => new Map(open).set(id, props), true);
}

export function closeDialog(id: string) {
  useOpenDialogs.setState((open) => new Map([...open].filter(([other]) => other !== id)), true);
}
