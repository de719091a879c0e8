import { createAction } from '@reduxjs/toolkit';
import type { AnnotationContent } from '../../database/repositories/annotation.repository';

export const annotationDeletionUndone = createAction<AnnotationContent>(
  'reading/annotationDeletionUndone',
);
