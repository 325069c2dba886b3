import { runScript } from '../backend/script';
import { hostFromArguments, startBackend } from '../backend/start-backend';

const untilStopped = new Promise(() => undefined);

runScript(
  async () => {
    await startBackend(hostFromArguments());
    await untilStopped;
  },
  { exitCodeOnSignal: 0 },
);
