import fc from 'fast-check';
import { readSpan } from '../../components/owner/openingTimes';
import { ownerFormValues, readFees, readHours } from '../../components/owner/ownerForm';

const BLANK = ownerFormValues({ fees: [], hours: [] });

const read = (fees, otherFees = BLANK.otherFees) =>
  readFees({ fees: { ...BLANK.fees, ...fees }, otherFees }, 'USD');

test('a blank fee is left to diners, and 0 is a value', () => {
  expect(read({}).fees).toEqual([]);
  expect(read({ card_surcharge: { value: ' 0 ' } }).fees).toMatchObject([
    { type: 'card_surcharge', value: 0 },
  ]);
});

test('amounts are read as people type them, and empty rows are skipped', () => {
  const otherFees = [
    { label: '', value: '' },
    { label: ' Bread ', value: '$1,250.00' },
  ];
  expect(read({ service_charge: { value: '3,5 %' } }, otherFees).fees).toMatchObject([
    { type: 'service_charge', mode: 'percent', value: 3.5 },
    { type: 'other', mode: 'flat', value: 1250, label: 'Bread' },
  ]);
});

test.each([
  [{ service_charge: { value: '51' } }, { 'fees.service_charge.value': 'percent_range' }],
  [{ service_charge: { value: '$3' } }, { 'fees.service_charge.value': 'percent_expected' }],
  [{ corkage: { value: 'ten' } }, { 'fees.corkage.value': 'not_a_number' }],
  [
    { tip_prompt_low: { value: '25' }, tip_prompt_high: { value: '20' } },
    { 'fees.tip_prompt_low.value': 'tip_order' },
  ],
  [
    { large_party_gratuity: { value: '18', partyMin: '' } },
    { 'fees.large_party_gratuity.partyMin': 'required' },
  ],
  [
    { large_party_gratuity: { value: '', partyMin: '6' } },
    { 'fees.large_party_gratuity.value': 'required' },
  ],
])('%j is refused beside its field', (fees, errors) => {
  expect(read(fees)).toEqual({ errors });
});

test('a named fee with no amount is not dropped', () => {
  const otherFees = [BLANK.otherFees[0], { label: 'Bread', value: '' }];
  expect(read({}, otherFees)).toEqual({ errors: { 'otherFees.1.value': 'required' } });
});

test('the form starts from the owner’s fees, never from the diners’', () => {
  const fees = [
    { type: 'service_charge', value: 4, source: 'diner_consensus' },
    { type: 'card_surcharge', value: 0, source: 'owner' },
  ];
  expect(readFees(ownerFormValues({ fees, hours: [] }), 'USD').fees).toMatchObject([
    { type: 'card_surcharge', value: 0 },
  ]);
});

test.each([
  ['9am', '5 PM', '09:00', '17:00'],
  ['11', '22', '11:00', '22:00'],
  ['18.00', '2.00', '18:00', '02:00'],
  ['09:00', '11:30', '09:00', '11:30'],
  ['1130', '2400', '11:30', '00:00'],
  ['9', '5', 'am_or_pm', 'am_or_pm'],
  ['10:00', '11:00', 'am_or_pm', 'am_or_pm'],
  ['5', '10pm', 'am_or_pm', '22:00'],
  ['09:00', '5', '09:00', 'am_or_pm'],
  ['17:00', '11:00', '17:00', 'am_or_pm'],
  ['18:00', '12', '18:00', 'am_or_pm'],
  ['', '25', 'required', 'invalid_time'],
])('opening at %j and closing at %j reads as %s and %s', (opens, closes, ...expected) => {
  const ends = Object.values(readSpan({ opens, closes }));
  expect(ends.map(({ time, error }) => time ?? error)).toEqual(expected);
});

test('published hours come back from the form unchanged', () => {
  const twoDigits = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'));
  const time = fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':'));

  fc.assert(
    fc.property(fc.nat(6), time, time, (weekday, opens, closes) => {
      const hours = [{ weekday, opens, closes, closed: false }];
      expect(readHours(ownerFormValues({ fees: [], hours }).days)).toEqual({ hours, errors: {} });
    }),
    { seed: 4, numRuns: 300 },
  );
});
