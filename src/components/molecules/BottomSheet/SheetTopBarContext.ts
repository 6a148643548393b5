import { createContext, type ReactElement } from 'react';

/** A bar above every sheet inside the provider. It must clear the status bar itself. */
export const SheetTopBarContext = createContext<null | ReactElement>(null);
