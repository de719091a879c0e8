import type { Ref } from 'react';

export interface EngineViewHandle {
  postMessage(message: string): void;
}

/** A view that fills its parent, runs one engine document and exchanges strings with it. */
export interface EngineViewProps {
  ref: Ref<EngineViewHandle>;
  html: string;
  accessibilityLabel: string;
  /** Called once the document accepts messages. */
  onLoad: () => void;
  onMessage: (message: string) => void;
  /** Called when the system ends the document's process. The view must then be remounted. */
  onProcessTerminated: () => void;
}
