import { createContext } from 'react';

/** True inside a sheet, where controls need gesture-handler's touch system to coexist with its pan gesture. */
export const InsideSheetContext = createContext(false);
