// Every restaurant, address and fee here is invented.

import { readHours } from '../../backend/importers/hours.js';

export const CITY = { label: 'Philadelphia (demo)', lat: 39.9526, lng: -75.1652 };

const HOURS = {
  allDay: 'Mo-Su 11:00-22:00',
  dinner: 'Tu-Su 17:00-23:00',
  split: 'Mo-Sa 11:30-14:30,17:00-22:00',
  late: 'Mo-Th 16:00-24:00; Fr-Su 16:00-02:00',
  morning: 'Mo-Su 07:00-15:00',
  always: '24/7',
  unknown: '',
};

const NO_CHARGES = { serviceChargePct: 0, cardSurchargePct: 0, otherAmount: 0 };
const presets = (tipLowPct, tipHighPct) => ({ tipLowPct, tipHighPct });
const service = (serviceChargePct, serviceKind, details) => ({
  serviceChargePct,
  serviceKind,
  ...details,
});
const other = (otherAmount, otherLabel) => ({ otherAmount, otherLabel });
const largeParty = (largePartyPct, largePartyMin) => ({ largePartyPct, largePartyMin });

/** The restaurants that `story.js` does more with. */
export const FEATURED = {
  wellReported: 'Quince & Quill',
  changedFee: 'The Lopsided Spoon',
  contradictedOwner: 'Marmalade Anchor',
  agreeingOwner: 'Paper Comet Noodles',
  pendingClaim: 'Tin Giraffe Taqueria',
  disputedReports: 'Velvet Radish',
  expiredReports: 'The Drowsy Turnip',
};

// Name, cuisine, hours, the number of diners who report, and what their bills show.
const ROWS = [
  [
    FEATURED.wellReported,
    'New American',
    'split',
    9,
    {
      ...NO_CHARGES,
      ...service(4, 'kitchen', { removable: true }),
      ...presets(20, 25),
      ...largeParty(18, 6),
      corkageAmount: 25,
    },
  ],
  [FEATURED.changedFee, 'Bistro', 'dinner', 0],
  [FEATURED.contradictedOwner, 'Seafood', 'dinner', 4, { cardSurchargePct: 3, ...presets(18, 22) }],
  [FEATURED.agreeingOwner, 'Ramen', 'allDay', 3, { ...NO_CHARGES, ...presets(15, 20) }],
  [FEATURED.pendingClaim, 'Mexican', 'late', 3, { ...NO_CHARGES, cardSurchargePct: 3.5 }],
  [
    FEATURED.disputedReports,
    'Vegetarian',
    'split',
    4,
    { ...service(3, 'health'), ...presets(18, 25) },
  ],
  [FEATURED.expiredReports, 'Diner', 'always', 0],
  [
    'Saffron Zeppelin',
    'Indian',
    'split',
    5,
    { ...NO_CHARGES, ...presets(15, 20), ...largeParty(18, 8) },
  ],
  ['The Polite Walrus', 'Pub', 'late', 4, { ...NO_CHARGES, ...presets(20, 25) }],
  ['Moonlit Abacus', 'Chinese', 'allDay', 6, { ...NO_CHARGES, ...presets(0, 0) }],
  ['Café Petit Nuage Vert', 'French', 'morning', 3, { cardSurchargePct: 0, ...presets(18, 22) }],
  ['Basil Semaphore', 'Thai', 'allDay', 2, { serviceChargePct: 0, corkageAmount: 10 }],
  ['Three Left Forks', 'Brunch', 'morning', 3, { ...NO_CHARGES, ...other(1, 'Takeaway box') }],
  [
    'Gnocchi Observatory',
    'Italian',
    'dinner',
    5,
    { ...NO_CHARGES, cardSurchargePct: 3, ...presets(18, 25), corkageAmount: 20 },
  ],
  ['The Plaid Octopus', 'Greek', 'allDay', 3, { cardSurchargePct: 2.5, ...presets(20, 25) }],
  ['Kimchi Lighthouse', 'Korean', 'late', 4, { ...service(5, 'kitchen'), cardSurchargePct: 0 }],
  ['Umbrella Dumpling Works', 'Dumplings', 'allDay', 2, { cardSurchargePct: 4 }],
  [
    'Pickled Meridian',
    'Deli',
    'morning',
    3,
    { ...NO_CHARGES, ...other(2, 'Bread'), ...presets(18, 20) },
  ],
  [
    'Injera Planetarium',
    'Ethiopian',
    'dinner',
    2,
    { ...service(3, 'health'), ...largeParty(20, 6) },
  ],
  [
    'The Second Tuesday',
    'Wine bar',
    'late',
    4,
    { ...service(5, 'service'), cardSurchargePct: 3, ...presets(20, 25) },
  ],
  [
    'Ember Typewriter',
    'Barbecue',
    'allDay',
    5,
    { ...service(4, 'kitchen'), cardSurchargePct: 3, otherAmount: 0, ...presets(22, 30) },
  ],
  [
    'Hazelnut Funicular',
    'Swiss',
    'dinner',
    3,
    { ...service(10, 'service', { replacesTip: false }) },
  ],
  ['Tapas del Faro Dormido', 'Spanish', 'late', 3, { cardSurchargePct: 3, ...other(3, 'Cover') }],
  [
    'Wasabi Metronome',
    'Sushi',
    'split',
    4,
    { ...service(6, 'health'), ...presets(20, 25), corkageAmount: 35 },
  ],
  [
    'Juniper Periscope',
    'Tasting menu',
    'dinner',
    5,
    {
      ...NO_CHARGES,
      ...service(20, 'service', { replacesTip: true }),
      ...presets(0, 0),
      corkageAmount: 50,
    },
  ],
  [
    'The Gilded Parsnip',
    'Steakhouse',
    'dinner',
    4,
    { ...service(18, 'gratuity', { replacesTip: true }), cardSurchargePct: 3 },
  ],
  [
    'Rooftop Accordion',
    'Small plates',
    'late',
    3,
    { ...service(10, 'service'), cardSurchargePct: 3.5, ...presets(22, 28) },
  ],
  ['Pho Kaleidoscope', 'Vietnamese', 'allDay', 1, { cardSurchargePct: 3 }],
  [
    'Falafel Telegraph',
    'Middle Eastern',
    'allDay',
    1,
    { ...service(5, 'kitchen'), ...presets(18, 22) },
  ],
  ['The Uncorked Heron', 'Mediterranean', 'dinner', 2, { corkageAmount: 15 }],
  ['Pierogi Carousel', 'Polish', 'unknown', 0],
  ['Mrs Thistlewhistle’s Pie and Porridge Emporium', 'British', 'morning', 0],
  ['Jollof Gazebo', 'West African', 'unknown', 0],
];

const STREETS = [
  'Sample Street',
  'Example Avenue',
  'Pretend Lane',
  'Imaginary Road',
  'Demo Square',
];

/** A sunflower spiral, which spreads the pins evenly over the city centre. */
function positionOf(index) {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  const degrees = 0.0018 * Math.sqrt(index + 1);
  return {
    lat: CITY.lat + degrees * Math.cos(index * goldenAngle),
    lng: CITY.lng + 1.3 * degrees * Math.sin(index * goldenAngle),
  };
}

export const RESTAURANTS = ROWS.map(([name, cuisine, hours, diners, bill], index) => ({
  listing: {
    name,
    cuisine,
    address: `${10 + 7 * index} ${STREETS[index % STREETS.length]}, Philadelphia, PA`,
    ...positionOf(index),
    currency: 'USD',
    hours: readHours(HOURS[hours]),
    invented: true,
  },
  diners,
  bill,
}));
