import { readFileSync } from 'node:fs';

/** Inputs with their right answers, model-labelled. */
export const cases = (name) => JSON.parse(readFileSync(new URL(`cases/${name}.json`, import.meta.url), 'utf8'));
