import assert from 'node:assert/strict';
import { it } from 'node:test';

import { distanceKm, foldText } from '../index.js';

it('folds case, accents and spacing, and keeps other scripts whole', () => {
  assert.equal(foldText('  Crème  BRÛLÉE’s '), "creme brulee's");
  assert.equal(foldText('Smørrebrød Straße Łódź'), 'smorrebrod strasse lodz');
  assert.equal(foldText('김밥 ガスト'), '김밥 ガスト');
});

it('measures distance over the globe, across the antimeridian too', () => {
  const km = (a, b) => distanceKm({ lat: a[0], lng: a[1] }, { lat: b[0], lng: b[1] }).toFixed(1);
  assert.equal(km([0, 179.5], [0, -179.5]), '111.2');
  assert.equal(km([60, 0], [60, 1]), '55.6');
  assert.equal(km([-90, 0], [90, 0]), '20015.1');
});
