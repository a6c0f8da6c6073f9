import express from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { browserApp } from './controllers/browserApp.js';
import { routes } from './controllers/index.js';
import { mountRoute } from './controllers/mount.js';
import { answerFailure, refuseUnknownRoute } from './middleware/failures.js';
import { httpsOnly } from './middleware/httpsOnly.js';

// A URL can hold a searched name or a link's token, so the log names the route instead.
morgan.token('route', (request) => request.route?.path ?? '-');

const contentSecurityPolicy = {
  directives: {
    'img-src': ["'self'", 'data:', 'blob:'],
    'font-src': ["'self'", 'data:'],
    'style-src': ["'self'", "'unsafe-inline'"],
    'upgrade-insecure-requests': null,
  },
};

function noStore(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function buildApp({ logRequests, standIn, trustedProxies }) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', trustedProxies ?? false);
  if (logRequests) app.use(morgan(':date[iso] :method :route :status :response-time ms'));
  app.use(helmet({ contentSecurityPolicy }));
  if (trustedProxies) app.use(httpsOnly);
  app.use('/app', browserApp());
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(noStore);
  if (standIn) app.use(standIn.router);
  for (const route of routes) mountRoute(app, route);
  app.use(refuseUnknownRoute, answerFailure);
  return app;
}
