import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// The contract is TypeScript source, so it goes into the bundle. Node loads the rest as installed.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@townbell/contract'),
  logLevel: 'info',
});
