import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { STRING_CHANNEL_OPTIONS } from '@endleaf/contracts/engine/error-codec';
import {
  type DocumentContract,
  type DocumentFunctions,
  type EngineFile,
  type EventHandlers,
  type HostFunctions,
  type ParametersOf,
  rangeRequestSchema,
  type ResultOf,
} from '@endleaf/contracts/engine/rpc';
import { getEngineAsset } from '@endleaf/engine';
import { createBirpc } from 'birpc';
import type { FileStorage } from '../../bridge/file-storage';
import type { StoredFile } from '../../domain/storage-paths';

export interface FileGrant {
  file: EngineFile;
  revoke(): void;
}

/** The app's end of the channel to one loaded engine document. */
export interface EngineConnection<Contract extends DocumentContract> {
  /** Rejects with an `EngineError`, whose code is `terminated` once the connection is closed. */
  callMethod<Name extends keyof Contract['methods'] & string>(
    name: Name,
    parameters: ParametersOf<Contract['methods'][Name]>,
  ): Promise<ResultOf<Contract['methods'][Name]>>;
  /** Lets the document read one file until the grant is revoked or the connection closes. */
  grantFile(options: StoredFile & { onRead?: () => void }): FileGrant;
  receiveMessage(message: string): void;
  close(): void;
}

export function requireEngineAsset(name: string): string {
  const asset = getEngineAsset(name);
  if (asset === undefined) throw new Error(`Engine asset not found: name=${name}`);
  return asset;
}

export function createEngineConnection<Contract extends DocumentContract>({
  contract,
  fileStorage,
  getEventHandlers,
  postMessage,
}: {
  contract: Contract;
  fileStorage: FileStorage;
  getEventHandlers: () => EventHandlers<Contract>;
  postMessage: (message: string) => void;
}): EngineConnection<Contract> {
  const grants = new Set<StoredFile & { onRead?: () => void }>();
  let messageListener: ((message: string) => void) | undefined;

  const hostFunctions: HostFunctions = {
    async readRange(request) {
      const { handle, offset, length } = rangeRequestSchema.parse(request);
      const matchingGrants = [...grants].filter((grant) => grant.path === handle);
      const grant = matchingGrants[0];
      if (!grant) throw new Error(`No grant for file: handle=${handle}`);
      matchingGrants.forEach(({ onRead }) => onRead?.());
      const clampedLength = Math.min(length, grant.sizeBytes - offset);
      return clampedLength > 0
        ? fileStorage.readRange({ path: grant.path, offset, length: clampedLength })
        : '';
    },
    readAsset: async (name) => requireEngineAsset(name),
    async emitEvent(name, payload) {
      const schema = Object.hasOwn(contract.events, name) ? contract.events[name] : undefined;
      if (!schema) throw new Error(`Unknown engine event: name=${name}`);
      const handler = getEventHandlers()[name] as (payload: unknown) => void | Promise<void>;
      await handler(schema.parse(payload));
    },
  };
  const rpc = createBirpc<DocumentFunctions, HostFunctions>(hostFunctions, {
    ...STRING_CHANNEL_OPTIONS,
    post: (message: string) => messageListener && postMessage(message),
    on: (listener) => void (messageListener = listener),
    off: () => void (messageListener = undefined),
  });
  const createClosedError = (): EngineError =>
    new EngineError('terminated', `Engine connection closed: document=${contract.name}`);

  return {
    async callMethod(name, parameters) {
      if (rpc.$closed) throw createClosedError();
      const result = await rpc.callMethod(name, parameters);
      return contract.methods[name]?.result.parse(result) as ResultOf<
        Contract['methods'][typeof name]
      >;
    },
    grantFile(options) {
      const grant = { ...options };
      grants.add(grant);
      return {
        file: { handle: grant.path, sizeBytes: grant.sizeBytes },
        revoke: () => grants.delete(grant),
      };
    },
    receiveMessage: (message) => messageListener?.(message),
    close() {
      grants.clear();
      rpc.$close(createClosedError());
    },
  };
}
