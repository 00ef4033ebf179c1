import i18n from '../locales';

const VERDICTS =
  /\b(junk|hidden fees?|sneaky|unfair|rip-?off|greedy|generous|good|bad|best|worst|avoid|you should|recommended|suggested tip)\b/i;

const stringsIn = (node) =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(stringsIn);

test.each(Object.entries(i18n.getDataByLanguage('en')))(
  'the %s strings pass no verdict on fees, restaurants or tipping',
  (_, strings) => {
    expect(stringsIn(strings).filter((text) => VERDICTS.test(text))).toEqual([]);
  },
);
