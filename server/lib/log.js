import pino from 'pino';

// Database and SMTP errors quote the values involved in their other fields, so those stay out of the log.
const err = (error) => ({ type: error.name, code: error.code, stack: error.stack });

export const createLog = (level) =>
  pino(
    { level, base: null, serializers: { err } },
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 500 }),
  );

/** What is logged of a vendor's error, whose message may quote a phone number or a code. */
export const vendorFault = (error) => ({ type: error?.name, code: error?.code });
