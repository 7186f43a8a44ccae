import { runMain, waitForShutdownSignal } from '@cuebird/server/entries/process';

import { runDevServer } from './runDevServer';

await runMain(() => runDevServer(waitForShutdownSignal));
