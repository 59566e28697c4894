import { useId, useLayoutEffect } from 'react';
import { closeDialog, showDialog, type DialogProps } from './open-dialogs';

/**
 * A panel on a scrim, shown for as long as it is mounted. It covers any that was open before.
 * `DialogHost` draws it, so its children see no context of the screen that opened it.
 */
export function Dialog(props: DialogProps) {
  const id = useId();
  useLayoutEffect(() => showDialog(id, props), [id, props]);
  useLayoutEffect(() => () => closeDialog(id), [id]);
  return null;
}
