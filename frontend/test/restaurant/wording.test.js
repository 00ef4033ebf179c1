import { assessRestaurant, scoreFees } from '@fee-guide/rules';
import fc from 'fast-check';
import { feeTagsText } from '../../components/fees/FeeTags';
import { feeDetails } from '../../components/fees/feeWords';
import { reportPhrases } from '../../components/fees/ReportAmounts';
import { dayHoursLines } from '../../components/hours/hoursWords';
import { factsOf, votesSummary } from '../../components/restaurant/feeFacts';
import { coverageLine, headline, linePoints } from '../../components/restaurant/scoreWords';

const TODAY = '2020-03-10';

/** A restaurant whose `reports` each come from a diner of their own. */
function assessed(reports, ownerFees = []) {
  const filed = reports.map((fields, index) => ({
    id: `report ${index}`,
    userId: `diner ${index}`,
    status: 'active',
    visitDate: TODAY,
    filedOn: TODAY,
    accountCreatedOn: TODAY,
    ...fields,
  }));
  return { currency: 'USD', ...assessRestaurant({ reports: filed, ownerFees, today: TODAY }) };
}

const twice = (fields) => [fields, fields];
const NO_CHARGES = { serviceChargePct: 0, cardSurchargePct: 0, otherAmount: 0 };
const ownersNone = ['service_charge', 'card_surcharge', 'other'].map((type) => ({
  type,
  value: 0,
}));

test.each([
  [[], [], 'Not enough data', 'Not enough data'],
  [[{ serviceChargePct: 20 }], [], 'Not enough data', 'Not enough data, Service 20% unverified'],
  [[{ serviceChargePct: 0 }], [], 'Not enough data', 'Not enough data'],
  [twice({ corkageAmount: 25 }), [], 'Not enough data', 'Not enough data'],
  [twice(NO_CHARGES), [], 'No added fees', 'No added fees, 3 of 4 verified'],
  [
    twice({ serviceChargePct: 0 }),
    [],
    'Verified fees add 0%',
    'No service charge, 1 of 4 verified',
  ],
  [twice({ tipLowPct: 25 }), [], 'Verified fees add 0%', 'Lowest tip preset 25%, 1 of 4 verified'],
  [
    twice({ serviceChargePct: 18, replacesTip: true, cardSurchargePct: 0 }),
    [],
    'Verified fees add 18%',
    'Service 18%, Bill says it replaces the tip, 2 of 4 verified',
  ],
  [
    twice({ cardSurchargePct: 3, otherAmount: 2 }),
    [],
    'Verified fees add 7% to a $50 bill',
    'Card 3%, $2 fee, 2 of 4 verified',
  ],
  [
    twice({ cardSurchargePct: 3 }),
    ownersNone,
    'Verified fees add 0%',
    'Card 0% · Diners report 3%, 3 of 4 verified',
  ],
  [
    twice({ serviceChargePct: 0 }),
    [{ type: 'service_charge', value: 5 }],
    'Verified fees add 5%',
    'Service 5% · Diners report none, 1 of 4 verified',
  ],
])('reports %j with owner fees %j read as %j', (reports, ownerFees, title, tags) => {
  const restaurant = assessed(reports, ownerFees);
  expect([headline(restaurant), feeTagsText(restaurant)]).toEqual([title, tags]);
});

test('the coverage counts each reported charge once, and no tip preset', () => {
  const lone = [{ serviceChargePct: 20, tipLowPct: 22 }, { serviceChargePct: 5 }];
  expect(coverageLine(assessed(lone))).toBe('0 of 4 fees verified · 1 charge reported');
  expect(coverageLine(assessed([...lone, ...twice({ cardSurchargePct: 3 })]))).toBe(
    '1 of 4 fees verified · 1 more reported',
  );
});

test('the points as printed add up to the score', () => {
  const amount = fc.oneof(fc.nat(800), fc.nat(5000)).map((hundredths) => hundredths / 100);
  const types = ['service_charge', 'card_surcharge', 'other', 'tip_prompt_low'];
  const printedHundredths = (line) => Math.round(Number(linePoints(line).replace('−', '-')) * 100);

  fc.assert(
    fc.property(fc.tuple(...types.map(() => amount)), (values) => {
      const { score, arithmetic } = scoreFees(
        values.map((value, i) => ({ type: types[i], value })),
      );
      const sum = arithmetic.lines.reduce((total, line) => total + printedHundredths(line), 0);
      expect(sum).toBe(score * 100);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  [
    [{ tipLowPct: 20 }],
    [],
    '1 diner in the last 180 days, on 10 Mar 2020. No two diners agree yet.',
  ],
  [
    [...twice({ tipLowPct: 20 }), { tipLowPct: 15, visitDate: '2020-01-02' }],
    [],
    '3 diners in the last 180 days, from 2 Jan 2020 to 10 Mar 2020. 2 agree on 20%, and 1 gives another amount.',
  ],
  [
    twice({ tipLowPct: 20 }),
    [{ type: 'tip_prompt_low', value: 15 }],
    '2 diners in the last 180 days, all on 10 Mar 2020. All agree on 20%. The owner’s amount is the one shown.',
  ],
])('the plot of %j has a text alternative', (reports, ownerFees, text) => {
  const facts = factsOf(assessed(reports, ownerFees), 'tip_prompt_low');
  expect(votesSummary(facts)).toBe(`Lowest tip preset: ${text}`);
});

test.each([
  [{ tipLowPct: 0, tipHighPct: 0 }, ['No tip prompt']],
  [{ tipLowPct: 18, tipHighPct: 25 }, ['Tip presets 18–25%']],
  [{ tipLowPct: 20, tipHighPct: 20 }, ['Tip presets 20%']],
  [{ tipHighPct: 30, cardSurchargePct: null }, ['Highest tip preset 30%']],
  [{ otherAmount: 0, otherLabel: 'Bread' }, ['No other fee']],
  [{ otherAmount: 2.5, otherLabel: 'Bread' }, ['€2.50 fee · Bread']],
  [{ largePartyPct: 18, largePartyMin: 6 }, ['Large party 18% · Parties of 6 or more']],
  [
    { serviceChargePct: 4, serviceKind: 'kitchen', removable: false },
    ['Service 4%', 'Kitchen or wages', 'Not removable on request'],
  ],
])('the report %j reads as %j', (report, phrases) => {
  expect(reportPhrases(report, 'EUR')).toEqual(phrases);
});

test('a label is never read as a template', () => {
  const parts = [{ type: 'other', mode: 'flat', value: 1, label: '{{detail}} $& $t(none)' }];
  expect(feeDetails({ parts }, 'USD')).toEqual(['{{detail}} $& $t(none) · $1.00']);
});

test('a day is unknown, closed, open throughout, or open in spans from the earliest', () => {
  const hours = [
    { weekday: 1, closed: true },
    { weekday: 2, opens: '00:00', closes: '00:00' },
    { weekday: 3, opens: '18:15', closes: '01:45' },
    { weekday: 3, opens: '11:05', closes: '14:35' },
  ];
  expect([0, 1, 2, 3].map((weekday) => dayHoursLines(hours, weekday))).toEqual([
    ['Hours unknown'],
    ['Closed'],
    ['Open 24 hours'],
    [expect.stringMatching(/05.* – .*35/), expect.stringMatching(/15.* – .*45/)],
  ]);
});
