/** What one item says about a series. */
export interface SeriesEvidence {
  label: string;
  index: number | null;
  /**
   * `edited` and `stated` items belong to the series. A `numbered` title, such as `Dune 2`, and an
   * `unnumbered` one, such as `Dune`, need a sibling.
   */
  basis: 'edited' | 'stated' | 'numbered' | 'unnumbered';
  /** The precedence of `label` among spellings. */
  rank: number;
  authorKeys: string[];
  isComic?: true;
  /** The first year of the run. */
  year?: number;
  /** The year in which a comic's issue appeared. */
  coverYear?: number;
}

export interface SeriesResolution {
  label: string;
  /** The first year or an author key. Absent when the run has neither. */
  run?: string;
  hasOtherRuns?: true;
}
