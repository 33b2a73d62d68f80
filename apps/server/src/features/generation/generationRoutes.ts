import {
  generatePostDraftsRoute,
  generateScriptRoute,
  generateVideoHooksRoute,
} from '@creator/contracts/generationApi';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { findPostDraftsDefect, findScriptDefect, findVideoHooksDefect } from './findReplyDefect.ts';
import { runGeneration, type GenerationDependencies } from './generationService.ts';

export function registerGenerationRoutes(registerRoute: RegisterRoute, dependencies: GenerationDependencies): void {
  const { generateVideoHooks, generateScript, generatePostDrafts } = dependencies.generationProvider;

  registerRoute(generateVideoHooksRoute, ({ userId, body: request }) =>
    runGeneration(dependencies, {
      kind: 'videoHooks',
      userId,
      request,
      callProvider: generateVideoHooks,
      findDefect: findVideoHooksDefect,
    }),
  );

  registerRoute(generateScriptRoute, ({ userId, body: request }) =>
    runGeneration(dependencies, {
      kind: 'script',
      userId,
      request,
      callProvider: generateScript,
      findDefect: findScriptDefect,
    }),
  );

  registerRoute(generatePostDraftsRoute, ({ userId, body: request }) =>
    runGeneration(dependencies, {
      kind: 'postDrafts',
      userId,
      request,
      callProvider: generatePostDrafts,
      findDefect: findPostDraftsDefect,
    }),
  );
}
