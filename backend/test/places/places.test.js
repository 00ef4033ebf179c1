import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceKm } from '@fee-guide/rules';
import { assertRefused, suiteApi } from '../support/api.js';

const NEW_YORK = 'New York City, New York, United States';

const FOUND = {
  city: [
    ['Columbia, MO', 'Columbia, Missouri, United States'],
    ['  columbia   missouri usa ', 'Columbia, Missouri, United States'],
    ['Toronto, ON', 'Toronto, Ontario, Canada'],
    ['Paris, France', 'Paris, Île-de-France, France'],
    ['Richmond, CA', 'Richmond, California, United States'],
    ['Vancouver, CA', 'Vancouver, British Columbia, Canada'],
    ['Paris TX', 'Paris, Texas, United States'],
    ['München', 'Munich, Bavaria, Germany'],
    ['Muenchen, Deutschland', 'Munich, Bavaria, Germany'],
    ['Roma', 'Rome, Lazio, Italy'],
    ['Monaco', 'Monaco, Monaco'],
    ['東京', 'Tokyo, Japan'],
    ['New York', NEW_YORK],
    ['NYC', NEW_YORK],
    ['LA', 'Los Angeles, California, United States'],
    ['Washington, D.C.', 'Washington, District of Columbia, United States'],
    ['Saint Louis, MO', 'St. Louis, Missouri, United States'],
    ['Ft. Worth', 'Fort Worth, Texas, United States'],
    ['Sydney NSW 2000', 'Sydney, New South Wales, Australia'],
    ['20 West 26 Street, Suite 400, New York', NEW_YORK],
    ['1 Broadway New York', NEW_YORK],
    ['123 Main St, Albany, New York', 'Albany, New York, United States'],
    ['123 Main St West Hollywood CA', 'West Hollywood, California, United States'],
    ['123 Main St, Brooklyn, New York, NY', 'Brooklyn, New York, United States'],
    ['10 Downing St, London SW1A 2AA, UK', 'London, England, United Kingdom'],
    ['Via Roma 1, 20121 Milano MI, Italy', 'Milan, Lombardy, Italy'],
    // These postcodes are also ZIP codes, of New York and of Texas.
    ['Unter den Linden 77, 10117 Berlin', 'Berlin, Germany'],
    ['75001 Paris', 'Paris, Île-de-France, France'],
    ['Chicago, IL 10010', 'Chicago, Illinois, United States'],
  ],
  postcode: [
    ['10010', 'New York, NY 10010'],
    ['10010-1234', 'New York, NY 10010'],
    ['02134', 'Allston, MA 02134'],
    ['San Juan, PR 00901', '00901 San Juan, Puerto Rico'],
    ['m5v2t6', 'Downtown Toronto, ON M5V'],
    ['290 Bremner Blvd, Toronto, ON M5V 3L9, Canada', 'Downtown Toronto, ON M5V'],
    ['20 W 26th St, New York, NY 10010', 'New York, NY 10010'],
    ['20 w 26th st #4 new york ny 10010', 'New York, NY 10010'],
    ['20 W 26th St, Nwe Yrok, NY 10010', 'New York, NY 10010'],
    ['100 Ocean Dr Fl 3, Miami Beach, FL 33139', 'Miami Beach, FL 33139'],
  ],
};

// Most of these end in the name of some real town.
const NOT_FOUND = [
  'asdfgh',
  'not a real place',
  'foo, bar',
  '%',
  "'; drop table towns",
  '00000',
  'Texas',
  'France',
  'Paris, Germany',
  'Columbia, ZZ',
  'Nowhereville, MO',
  '123 Fake Street',
  '20 West Houston',
  '12 Rue Lafayette',
  '1200 Valencia',
  '123 Washington Ct',
  '123 Main St, Nowhereville, New York',
  '123 Main St Nowhereville New York',
  '123 Main St, Nowhereville, LA',
  '123 Fake Street, Faketown 12345',
];

describe('GET /places, with nothing imported', () => {
  const api = suiteApi('sqlite');
  const ask = (q) => api.request(null, 'GET', `/places?${new URLSearchParams({ q })}`);
  const places = async (q) => (await ask(q)).body.items;

  for (const [precision, cases] of Object.entries(FOUND)) {
    for (const [typed, label] of cases) {
      test(`"${typed}" is ${label}`, async () => {
        const [best] = await places(typed);
        assert.deepEqual([best?.label, best?.precision], [label, precision]);
      });
    }
  }

  for (const typed of NOT_FOUND) {
    test(`"${typed}" is no place`, async () => {
      assert.deepEqual((await ask(typed)).body, { items: [], nextCursor: null });
    });
  }

  test('a town with its state is one place, with its position and country', async () => {
    const [columbia, ...others] = await places('Columbia, MO');
    assert.ok(distanceKm(columbia, { lat: 38.95, lng: -92.33 }) < 2);
    assert.deepEqual([columbia.country, others], ['US', []]);
  });

  test('a name that many towns share offers ten, the largest first', async () => {
    const states = (await places('Columbia')).map(({ label }) => label.split(', ')[1]);
    assert.deepEqual(states.slice(0, 3), ['South Carolina', 'Missouri', 'Maryland']);
    assert.equal(new Set(states).size, 10);
  });

  test('blank, overlong and unstorable text is refused', async () => {
    assertRefused(await ask(' '), 422, 'invalid_input', { q: 'required' });
    assertRefused(await ask('a'.repeat(201)), 422, 'invalid_input', { q: 'too_long' });
    assertRefused(await ask('Paris\0'), 422, 'invalid_input', { q: 'invalid_characters' });
  });
});
