import { type Account, accountSchema } from '@endleaf/contracts/api/account';
import type { TransferRequest, TransferResponse } from '../../../bridge/file-transfer';
import { STORAGE_DIRECTORIES } from '../../../domain/storage-paths';
import { assertSuccessStatus, BackendError, parseJsonBody } from '../../account/backend-error';
import { getBackendUrl } from '../../account/backend-request';
import { getBackendSession } from '../../account/backend-session';
import { runWithInactivityTimeout } from '../../network/inactivity-timeout';
import { assertNotAborted, type TransferContext } from '../sync-context';

export const PARTIAL_DOWNLOAD_DIRECTORY = `${STORAGE_DIRECTORIES.incoming}/sync`;

interface BlobTransfer {
  hash: string;
  path: string;
  onProgress?: (transferredBytes: number) => void;
}

/** Runs an authorised transfer, and aborts it when its progress stops. */
function runTransfer<Response extends TransferResponse>(
  { services, signal }: TransferContext,
  { hash, path, onProgress }: BlobTransfer,
  send: (request: TransferRequest) => Promise<Response>,
): Promise<Response> {
  return getBackendSession(services).authorizeRequest(async (headers) => {
    assertNotAborted(signal);
    const response = await runWithInactivityTimeout(signal, (monitor) =>
      send({
        url: getBackendUrl(services, `/files/${hash}`),
        headers,
        path,
        signal: monitor.signal,
        onProgress({ transferredBytes }) {
          monitor.reportActivity();
          onProgress?.(transferredBytes);
        },
      }),
    ).catch((cause: unknown) => {
      throw new BackendError('unreachable', { cause });
    });
    assertSuccessStatus(response);
    return response;
  });
}

/** Returns the account with its new usage. */
export async function uploadBlob(
  context: TransferContext,
  transfer: BlobTransfer,
): Promise<Account> {
  const { body } = await runTransfer(context, transfer, (request) =>
    context.services.adapters.fileTransfer.uploadFile({
      ...request,
      headers: { ...request.headers, 'content-type': 'application/octet-stream' },
    }),
  );
  const account = accountSchema.safeParse(parseJsonBody(body)).data;
  if (!account) throw new BackendError('unreachable');
  return account;
}

/** Downloads to a temporary path, verifies the hash, and lets `commitFile` take the file. */
export async function downloadBlob(
  context: TransferContext,
  transfer: Omit<BlobTransfer, 'path'>,
  commitFile: (sourcePath: string) => Promise<void>,
): Promise<void> {
  const { fileStorage, fileTransfer, generateUuid } = context.services.adapters;
  const path = `${PARTIAL_DOWNLOAD_DIRECTORY}/${generateUuid()}`;
  try {
    await runTransfer(context, { ...transfer, path }, (request) =>
      fileTransfer.downloadFile(request),
    );
    if ((await fileStorage.computeFileHash({ path })) !== transfer.hash)
      throw new BackendError('hashMismatch');
    assertNotAborted(context.signal);
    await commitFile(path);
  } catch (error) {
    await fileStorage.removePath({ path });
    throw error;
  }
}
