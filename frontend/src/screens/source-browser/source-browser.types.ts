export interface Breadcrumb {
  title: string;
  url: string;
}

// A type alias, because route parameters need an implicit index signature.
export type SourceBrowserParameters = {
  sourceId: string;
  /** The directories below the root, outermost first. Each has a screen on the stack. */
  breadcrumbs: Breadcrumb[];
  /** The search of the parent. Many catalogues declare theirs only in the root feed. */
  searchUrl?: string;
};
