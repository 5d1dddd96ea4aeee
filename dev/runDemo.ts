import { expoProgram, runTogether } from './launch/programs';
import { DEV_ORIGINS } from './ports';
import { TEST_LOGINS } from './sample/logins';

console.log(`Rotorbook demo: ${DEV_ORIGINS.app}`);
console.log('Its data stays in your browser. Imports, PDF reports and units need `npm run dev`.');
console.log('Sign in with any address, or one of these. The app shows the code.');
for (const { email, about } of TEST_LOGINS) console.log(`  ${email.padEnd(26)}${about}`);

await runTogether([expoProgram('dev/demo')]);
