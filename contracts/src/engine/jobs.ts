import { analysisJobs } from './analysis-jobs';
import { comicJobs } from './comic-jobs';
import { panelJobs } from './panel-jobs';
import { pdfJobs } from './pdf-jobs';

/** Every job that an engine worker runs. A job reads exactly one file. */
export const engineJobs = { ...analysisJobs, ...comicJobs, ...panelJobs, ...pdfJobs };
export type EngineJobs = typeof engineJobs;
export type JobName = keyof EngineJobs;
