import { EventEmitter } from 'node:events';
import { afterCommit } from '../db/transaction.js';

/** Carries hints, made of ids only, from the domain to the socket server. */
export const liveHints = new EventEmitter();

export const hintAfterCommit = (hint) => afterCommit(() => liveHints.emit('hint', hint));
