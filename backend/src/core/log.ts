import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Errors are logged without their attachments, since PostgreSQL's quote the row at fault. */
export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: { err: (error: Error) => ({ message: error.message, stack: error.stack }) },
    },
    destination,
  );
