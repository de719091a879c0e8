import { createContext, type ReactNode } from 'react';

/** What every open modal draws above its content. A modal's window covers the app's own overlays. */
export const ModalOverlayContext = createContext<ReactNode>(null);
