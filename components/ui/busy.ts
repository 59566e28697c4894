import { createContext } from 'react';

/** True inside a dialog whose action is under way. Its buttons wait for the outcome. */
export const BusyContext = createContext(false);
