import { checkIndexes } from '../backend/check-indexes';
import { runProcess, runScript } from '../backend/script';
import { startEmulators } from '../backend/start-emulators';

runScript(async () => {
  await startEmulators();
  await runProcess('jest', process.argv.slice(2));
  await checkIndexes();
});
