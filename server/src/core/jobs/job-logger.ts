import { Logger } from '@nestjs/common';
import { Logger as GraphileLogger } from 'graphile-worker';

const logger = new Logger('Jobs');

export const jobLogger = new GraphileLogger(() => (level, message) => {
  if (level === 'error' || level === 'warning') {
    logger.warn(message);
  }
});
