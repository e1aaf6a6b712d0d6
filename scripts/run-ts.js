// Usage: node scripts/run-ts.js [node flags] script.ts [arguments]
// Bundles first, because Node cannot resolve @/ paths, nor strip types under --jitless.
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { buildSync } = require('esbuild');

const words = process.argv.slice(2);
const at = words.findIndex((word) => word.endsWith('.ts'));
const outfile = path.join('.cache', `${path.basename(words[at], '.ts')}.cjs`);
buildSync({ entryPoints: [words[at]], outfile, bundle: true, platform: 'node', packages: 'external' });
words[at] = outfile;
process.exit(spawnSync(process.execPath, words, { stdio: 'inherit' }).status ?? 1);
