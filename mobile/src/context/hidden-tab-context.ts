import { createContext } from 'react';

/** True inside a mounted tab that is not the selected one. */
export const HiddenTabContext = createContext(false);
