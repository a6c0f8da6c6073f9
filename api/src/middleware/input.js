import express from 'express';
import { z } from 'zod';
import { earlierValue, isTimeZone, LIMITS, optional, recordId } from '#rules';
import { Echo } from '../domain/edits.js';
import { notAvailable, parseOrRefuse } from '../refusal.js';

const id = recordId();

// A body of another type would be passed over, and an edit would then report success having changed nothing.
export const readJson = express.json({ limit: LIMITS.jsonBytes, type: () => true });

/** The fields that every create and every edit take besides their own. */
export const createFields = { id: optional(recordId()) };
export const editFields = { was: z.record(z.string(), earlierValue(), 'Send the earlier values as an object.').nullish() };

const echo = earlierValue()
  .transform((value) => new Echo(value))
  .optional()
  .describe('An edit may repeat this field, but cannot change it.');

/** For fields that an edit may send only as they are. `editedFields` holds it to that. */
export const unchangeable = (...fields) => Object.fromEntries(fields.map((field) => [field, echo]));

const BAD_ZONE = 'Name a time zone, like Asia/Kolkata or +05:30.';
// In a query string a bare plus arrives as a space.
export const zoneField = {
  tz: z
    .string(BAD_ZONE)
    .overwrite((zone) => zone.replace(/ (?=\d)/, '+'))
    .refine(isTimeZone, BAD_ZONE)
    .default('UTC'),
};

const withoutBlanks = (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Checks the path, the query and the body against a route's schemas. What a schema does not name never reaches the route. */
export const checkInput = (route) => (request, _response, next) => {
  if (request.params.id !== undefined && !id.safeParse(request.params.id).success) throw notAvailable();
  request.input = {
    id: request.params.id?.toLowerCase(),
    query: route.query && parseOrRefuse(route.query, withoutBlanks(request.query)),
    body: route.body && parseOrRefuse(route.body, request.body ?? {}),
  };
  next();
};
