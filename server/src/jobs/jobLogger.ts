import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
