import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { DocumentContract, ParametersOf } from '@endleaf/contracts/engine/rpc';
import type { CrashReporter } from '../../bridge/crash-reporter';
import type { EngineConnection } from './engine-connection';

/** Does nothing without a connection, and never rejects. */
export type CommandSender<Contract extends DocumentContract> = <
  Name extends keyof Contract['methods'] & string,
>(
  name: Name,
  parameters: ParametersOf<Contract['methods'][Name]>,
) => Promise<void>;

/** A command that a restart interrupts is dropped, because reconnecting restores the state. */
export function createCommandSender<Contract extends DocumentContract>(
  getConnection: () => EngineConnection<Contract> | null | undefined,
  crashReporter: CrashReporter,
): CommandSender<Contract> {
  return async (name, parameters) => {
    await getConnection()
      ?.callMethod(name, parameters)
      .catch((error: unknown) => {
        if (getEngineErrorCode(error) !== 'terminated') crashReporter.reportError(error);
      });
  };
}
