import { ConnectionError } from 'sequelize';

// PostgreSQL's classes for a broken connection and a shutdown, too many connections, and a standby that has not taken over yet.
const SERVER_CODES = /^(08...|57P..|53300|25006|25P03)$/;
const NETWORK_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'ENETUNREACH', 'EPIPE', 'ETIMEDOUT'];
// The pg driver gives these no code.
const DRIVER_MESSAGES = /^(Connection terminated|Client has encountered a connection error|Client was closed)/;

/** Whether an error says that the database is away, rather than that the query was wrong. */
export function isOutage(error) {
  const { code = '', message, syscall } = error.original ?? error;
  return (
    error instanceof ConnectionError || SERVER_CODES.test(code) || (Boolean(syscall) && NETWORK_CODES.includes(code)) || DRIVER_MESSAGES.test(message)
  );
}
