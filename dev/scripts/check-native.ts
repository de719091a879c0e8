// `npm run check:native`: every check of the phone build that needs no phone SDK.
import { checkAutolinking, runCodegen } from '../native-checks/check-linking';
import { checkReleaseBundles } from '../native-checks/check-release-bundles';
import { checkNativeSyntax } from '../native-checks/check-syntax';

async function runChecks(): Promise<void> {
  for (const runCheck of [checkNativeSyntax, checkAutolinking, runCodegen, checkReleaseBundles])
    console.log(await runCheck());
}

void runChecks();
