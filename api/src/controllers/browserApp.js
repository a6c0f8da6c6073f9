import { fileURLToPath } from 'node:url';
import express from 'express';

const BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));

/** The browser version of the app. Built files are named by their content, and any other path is one of its screens. */
export function browserApp() {
  const router = express.Router();
  router.use('/assets', express.static(`${BUILD}/assets`, { immutable: true, maxAge: '1y' }), (_request, response) => response.sendStatus(404));
  // The viewer's page carries a policy of its own, which allows its one script and no network.
  router.get('/viewer.html', (_request, response, next) => {
    response.set('Content-Security-Policy', "sandbox allow-scripts; frame-ancestors 'self'");
    next();
  });
  router.use(express.static(BUILD));
  router.get('/{*screen}', (_request, response) => {
    response.sendFile('index.html', { root: BUILD }, (error) => {
      if (error && !response.headersSent) response.status(404).type('text').send('The browser version is not built. Run: npm run build');
    });
  });
  return router;
}
