// `npm run -s inspect -- COMMAND ...`: runs commands/<COMMAND>.command.ts and prints one JSON array.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const COMMAND_DIRECTORY = path.join(__dirname, 'commands');

async function runSelectedCommand(): Promise<void> {
  const [command = '', ...commandArguments] = process.argv.slice(2);
  const commands = readdirSync(COMMAND_DIRECTORY).flatMap(
    (name) => /^(.+)\.command\.ts$/.exec(name)?.[1] ?? [],
  );
  if (!commands.includes(command) || commandArguments.length === 0) {
    console.error(`Usage: npm run -s inspect -- ${commands.join('|')} PATH...`);
    process.exit(2);
  }
  const { runCommand } = (await import(path.join(COMMAND_DIRECTORY, `${command}.command.ts`))) as {
    runCommand: (absolutePaths: string[]) => Promise<unknown[]>;
  };
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  console.log(
    JSON.stringify(
      await runCommand(
        commandArguments.map((argument) => path.resolve(workingDirectory, argument)),
      ),
    ),
  );
}

void runSelectedCommand();
