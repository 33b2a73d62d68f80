// `npm run check:ios`: the checks of the iOS build that need no Apple tools. Each returns its summary or throws.
import { checkAutolinking } from './checkAutolinking.ts';
import { checkBundle } from './checkBundle.ts';
import { checkNativeProject } from './checkNativeProject.ts';
import { checkSwiftSyntax } from './checkSwiftSyntax.ts';

for (const runCheck of [checkSwiftSyntax, checkAutolinking, checkNativeProject, checkBundle]) {
  console.log(`✓ ${await runCheck()}`);
}
