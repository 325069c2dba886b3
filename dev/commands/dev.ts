import { PORTS } from '../addresses';
import { runExpo } from '../backend/expo';
import { requireFreePorts } from '../backend/prerequisites';
import { runScript } from '../backend/script';
import { hostFromArguments, startBackend } from '../backend/start-backend';

runScript(
  async () => {
    const host = hostFromArguments();
    await requireFreePorts({ expo: PORTS.expo });
    await startBackend(host);
    await runExpo(host);
  },
  { exitCodeOnSignal: 0 },
);
