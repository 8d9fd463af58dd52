import { createContext } from 'react';

/** The server's time. A text that changes with it reads it here, so that a tick draws that text and not its row. */
export const NowContext = createContext(new Date(0));
