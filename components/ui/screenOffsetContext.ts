import { createContext } from 'react';

/** The distance from the top of the window to the top of the screens, when a notice is above them. */
export const ScreenOffsetContext = createContext(0);
