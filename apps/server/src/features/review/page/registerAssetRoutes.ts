import fs from 'node:fs/promises';
import { createRequire, stripTypeScriptTypes } from 'node:module';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const ASSET_PREFIX = '/review-assets';
const SCRIPT_DIRECTORY = path.join(import.meta.dirname, 'browser');
const FONT_NAMES = ['bricolage-grotesque', 'inter'];

/** The browser receives each module of `browser/` with its types removed, so the page has no build step. */
async function registerScriptRoutes(server: FastifyInstance): Promise<void> {
  for (const fileName of await fs.readdir(SCRIPT_DIRECTORY)) {
    const typeScript = await fs.readFile(path.join(SCRIPT_DIRECTORY, fileName), 'utf8');
    let javaScript: string | undefined;
    server.get(`${ASSET_PREFIX}/scripts/${fileName}`, (_request, reply) => {
      javaScript ??= stripTypeScriptTypes(typeScript);
      return reply.type('text/javascript; charset=utf-8').header('Cache-Control', 'no-cache').send(javaScript);
    });
  }
}

export async function registerAssetRoutes(server: FastifyInstance): Promise<void> {
  await registerScriptRoutes(server);
  await server.register(fastifyStatic, {
    root: path.join(import.meta.dirname, 'styles'),
    prefix: `${ASSET_PREFIX}/styles/`,
    decorateReply: false,
  });
  for (const fontName of FONT_NAMES) {
    const manifestPath = createRequire(import.meta.url).resolve(`@fontsource/${fontName}/package.json`);
    await server.register(fastifyStatic, {
      root: path.join(path.dirname(manifestPath), 'files'),
      prefix: `${ASSET_PREFIX}/fonts/${fontName}/`,
      decorateReply: false,
      maxAge: '30d',
    });
  }
}
