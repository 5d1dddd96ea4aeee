import { extname } from 'node:path';

import files from '@fastify/static';

import type { Routes } from '../../http/routes';

const PAGE = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves the two built web clients. A path that names no file is a screen of that client. */
export const webRoutes: Routes = async (app, { context: { config } }) => {
  await app.register(files, { serve: false, cacheControl: false, preCompressed: true });

  const clients = [
    { base: '/app', folder: config.appFolder, hashedName: /[.-][0-9a-f]{32}[.@]/ },
    { base: '/console', folder: config.consoleFolder, hashedName: /^assets\// },
  ];
  for (const { base, folder, hashedName } of clients) {
    app.get(base, PAGE, (request, reply) =>
      reply.redirect(request.url.replace(/^[^?]*/, `${base}/`)),
    );

    app.get<{ Params: { '*': string } }>(`${base}/*`, PAGE, ({ params }, reply) => {
      const file = extname(params['*']) ? params['*'] : 'index.html';
      const caching = hashedName.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
      return reply.header('cache-control', caching).sendFile(file, folder);
    });
  }

  app.get('/', PAGE, (_request, reply) => reply.redirect('/app/'));
};
