import { createRequire } from 'node:module';

/** Loads a module that needs Babel, by its path relative to this directory. */
export const requireAppModule = createRequire(import.meta.url);

// Node loads the ignored directories itself: they hold standard ES modules.
requireAppModule('@babel/register')({
  ignore: [/node_modules/, 'server', 'dev/seed'],
});
