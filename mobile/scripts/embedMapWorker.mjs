// Babel breaks the worker that MapLibre inlines, which leaves the map blank on phones. As a string it passes untouched.
import { readFileSync, writeFileSync } from 'node:fs';

const worker = readFileSync(new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-csp-worker.js')), 'utf8');

writeFileSync(
  new URL('../src/components/map/worker.generated.js', import.meta.url),
  `export default ${JSON.stringify(worker)};\n`,
);
