import type { JobOutput, JobRequest } from '@endleaf/contracts/engine/background';
import type {
  HostResources,
  MethodContracts,
  ParametersOf,
  ResultOf,
} from '@endleaf/contracts/engine/rpc';
import type { RangeReader } from '../host/range-reader';
import type { SvgRequest } from '../images/rasterize-svg';

export interface JobContext {
  /** Readable only while a job on the same file is running. */
  file: RangeReader;
  readBinaryAsset(name: string): Promise<Uint8Array<ArrayBuffer>>;
  rasterizeSvg(request: SvgRequest): Promise<ImageBitmap>;
  /** Resolves once the app has consumed the output, which provides back-pressure. */
  emitOutput(index: number, data: Blob | Uint8Array<ArrayBuffer>): Promise<void>;
}

export type JobHandlers<Jobs extends MethodContracts> = {
  [Name in keyof Jobs]: (
    parameters: ParametersOf<Jobs[Name]>,
    context: JobContext,
  ) => Promise<ResultOf<Jobs[Name]>>;
};

export interface RelayFunctions extends HostResources {
  emitOutput(output: JobOutput): Promise<void>;
  rasterizeSvg(request: SvgRequest): Promise<ImageBitmap>;
}

export interface WorkerFunctions {
  runJob(job: JobRequest): Promise<unknown>;
}
