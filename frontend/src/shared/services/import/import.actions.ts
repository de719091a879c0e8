import { createAction } from '@reduxjs/toolkit';

export const importSheetOpened = createAction('import/sheetOpened');

/** Rescans every watched directory. */
export const rescanRequested = createAction('import/rescanRequested');
