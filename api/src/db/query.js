import sql, { join, raw } from 'sql-template-tag';
import { currentTransaction, database } from './connection.js';

export { join, raw, sql };

const MOST_PREPARED = 300;
const statementNames = new Map();

function statementName(text) {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** For hot paths: the statement is parsed once a connection, and may keep one plan for all values. */
export const PREPARED = { prepared: true };

/** Runs a `sql` query, within the transaction under way if there is one. */
export async function rows(query, { prepared = false } = {}) {
  const { text, values } = query;
  const statement = { text, values, name: prepared ? statementName(text) : undefined };
  const transaction = currentTransaction();
  if (transaction) return (await transaction.connection.query(statement)).rows;
  const pool = database.sequelize.connectionManager;
  const connection = await pool.getConnection();
  try {
    return (await connection.query(statement)).rows;
  } finally {
    pool.releaseConnection(connection);
  }
}

export const firstRow = async (query, options) => (await rows(query, options))[0];

/** Joins conditions with AND, passing over those that are false or missing. */
export const allOf = (...conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' and ');

/** SQL text for a time as the API writes it, the same inside nested JSON as outside. */
export const iso = (column, name = column.split('.').pop()) => `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${name}`;

/** A subquery's rows as one JSON array. */
export const asArray = (query) => sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
