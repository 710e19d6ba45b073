import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES } from '../src/palette.js';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const INKS = ['text', 'soft', 'amberText', 'hop', 'danger'];
const GROUNDS = ['page', 'card', 'well', 'amberWash', 'hopWash', 'dangerWash'];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onAmber', 'amber'],
  ['onShade', 'shade'],
];

for (const [name, colours] of Object.entries(PALETTES)) {
  test(`${name} text has a contrast of at least 4.5 on every ground`, () => {
    const faint = PAIRS.filter((pair) => {
      const [a, b] = pair.map((token) => luminance(colours[token]));
      return Math.max(a / b, b / a) < 4.5;
    });
    assert.deepEqual(faint, []);
  });
}
