import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { DocumentError } from '../../../bridge/document-picker';
import { ImportError, type ImportErrorCode } from '../../../domain/import/import-job';

/** File and database libraries report a full disk only in their message text. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|not enough space|out of space|disk is full|QuotaExceeded/i;

export function getImportErrorCode(error: unknown): ImportErrorCode {
  if (error instanceof ImportError || error instanceof DocumentError) return error.code;
  const code = getEngineErrorCode(error);
  return code === 'internal' && STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : code;
}

/** Classifies the failure to pick or list a directory. */
export function getAccessFailure(error: unknown): 'accessDenied' | 'unavailable' {
  return getImportErrorCode(error) === 'accessDenied' ? 'accessDenied' : 'unavailable';
}
