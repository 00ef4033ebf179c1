import { reportSchema } from '@fee-guide/rules';
import { formatWithMask } from 'react-native-mask-input';
import { dateMask } from '../../components/report/dateMask';
import { effectsText } from '../../components/report/effectsText';
import { chosenRow, OFF_ROW, otherPresetAfter } from '../../components/report/feeRows';
import { formValuesOf, readDate, readForm, withAnswers } from '../../components/report/formValues';

const TODAY = '2030-06-15';

const typed = (...parts) => ({ ...OFF_ROW, on: true, parts });
const receipt = (subtotal, ...parts) => ({ ...typed(...parts), subtotal });

const read = (values, context) =>
  readForm(
    { ...formValuesOf({ visitDate: TODAY }), ...values },
    { currency: 'USD', today: TODAY, ...context },
  );

test.each([
  [typed('3,5'), 3.5],
  [typed(' 3.5 %'), 3.5],
  [typed('18', '4'), 22],
  [typed('0.1', '0.2', ''), 0.3],
  [receipt('85', '3.40'), 4],
  [receipt('$1,250.00', '225', '50,00'), 22],
  [chosenRow(0), 0],
  [{ ...typed('nonsense'), on: false }, null],
])('the service charge row %j is %s', (serviceChargePct, stored) => {
  const { report } = read({ serviceChargePct, cardSurchargePct: chosenRow(3) });
  expect(report.serviceChargePct).toBe(stored);
});

test.each([
  [{}, { fees: 'no_amount' }],
  [{ note: 'Only a note' }, { fees: 'no_amount' }],
  [{ serviceChargePct: typed('') }, { 'serviceChargePct.parts.0': 'amount_missing' }],
  [{ serviceChargePct: typed('18', '$4') }, { 'serviceChargePct.parts.1': 'percent_expected' }],
  [{ serviceChargePct: typed('30', '30') }, { serviceChargePct: 'percent_range' }],
  [{ serviceChargePct: receipt('0', '3') }, { 'serviceChargePct.subtotal': 'subtotal_missing' }],
  [{ serviceChargePct: receipt('3.40', '85') }, { serviceChargePct: 'percent_range' }],
  [{ otherAmount: typed('3%') }, { 'otherAmount.parts.0': 'money_expected' }],
  [{ largePartyPct: chosenRow(18) }, { largePartyMin: 'required' }],
  [{ largePartyPct: chosenRow(18), largePartyMin: 'six' }, { largePartyMin: 'party_range' }],
  [
    { tipLowPct: typed('25'), tipHighPct: chosenRow(20), visitDate: '2030-06-16' },
    { tipLowPct: 'tip_order', visitDate: 'date_future' },
  ],
])('%j is refused with %j', (values, errors) => {
  expect(read(values)).toEqual({ errors });
});

test('the details of a row that is off are neither checked nor sent', () => {
  const leftovers = { otherLabel: 'x'.repeat(99), largePartyMin: 'six', replacesTip: true };
  expect(read({ ...leftovers, corkageAmount: typed('20') }).report).toMatchObject({
    otherLabel: null,
    largePartyMin: null,
    replacesTip: null,
  });
});

test('a report opened for editing reads back unchanged, however old its visit has become', () => {
  const report = reportSchema.parse({
    visitDate: '2028-01-01',
    serviceChargePct: 4.25,
    serviceKind: 'kitchen',
    removable: false,
    tipLowPct: 0,
    otherAmount: 1250.5,
    otherLabel: 'Room hire',
    largePartyPct: 18,
    largePartyMin: 6,
    note: 'Lunch',
  });

  expect(read(formValuesOf(report), { savedDate: '2028-01-01' })).toEqual({ report });
  expect(read(formValuesOf(report)).errors).toEqual({ visitDate: 'date_too_old' });
});

test('None is said of both tip presets, and taken back from both', () => {
  const none = chosenRow(0);
  expect(otherPresetAfter(OFF_ROW, none, chosenRow(25))).toEqual(none);
  expect(otherPresetAfter(none, chosenRow(18), none)).toEqual(OFF_ROW);
  expect(otherPresetAfter(OFF_ROW, chosenRow(18), chosenRow(25))).toEqual(chosenRow(25));
});

test.each([
  ['20300105', '2030-01-05'],
  ['2030/1/15', '2030-01-15'],
  ['2030.11.5', '2030-11-05'],
  ['01/05/2030', null],
  ['2030-02-30', null],
])('the date %s is %s, typed or pasted', (text, date) => {
  const mask = (input) => formatWithMask({ text: input, mask: dateMask }).masked;

  expect(readDate(mask(text))).toBe(date);
  expect(readDate([...text].reduce((shown, key) => mask(shown + key), ''))).toBe(date);
});

test('the toast has a line for each thing that a report did', () => {
  const effects = [
    { type: 'service_charge', effect: 'differs' },
    { type: 'card_surcharge', effect: 'verified' },
    { type: 'tip_prompt_low', effect: 'verified' },
    { type: 'tip_prompt_high', effect: 'verified' },
  ];
  expect(effectsText(effects)).toBe(
    'Now verified: card surcharge, tip presets\nDiffers from the verified amount: service charge',
  );
});

test('an earlier report takes over new answers, "Paid cash" too, and keeps the rest', () => {
  const earlier = { visitDate: TODAY, serviceChargePct: 4, cardSurchargePct: 3, note: 'Lunch' };
  const answers = {
    ...formValuesOf({ visitDate: TODAY, tipLowPct: 18 }),
    cardSurchargePct: { ...OFF_ROW, paidCash: true },
  };

  const { report } = read(withAnswers(formValuesOf(earlier), answers));
  expect(report).toMatchObject({ ...earlier, cardSurchargePct: null, tipLowPct: 18 });
});
