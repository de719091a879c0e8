import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { ImportError, type ImportErrorCode } from '../../../domain/import/import-job';

/** File and database libraries report a full disk only in their message text. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|not enough space|out of space|disk is full|QuotaExceeded/i;

export function getImportErrorCode(error: unknown): ImportErrorCode {
  if (error instanceof ImportError) return error.code;
  const code = getEngineErrorCode(error);
  return code === 'internal' && STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : code;
}
