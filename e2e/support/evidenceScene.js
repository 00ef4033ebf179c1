import { addDays, utcDate } from '@fee-guide/rules';

export const daysAgo = (days) => addDays(utcDate(new Date()), -days);

const span = (weekday, opens, closes) => ({ weekday, opens, closes });

/**
 * A restaurant with one of each kind of evidence, scoring 76: a 4% service charge that two recent
 * diners dispute, an owner's card surcharge that diners contradict, and an unverified flat fee.
 */
export async function evidenceScene(api, listing) {
  const restaurant = await api.addRestaurant(listing);
  const report = (days, fields) => api.report(restaurant, { visitDate: daysAgo(days), ...fields });
  const service = { serviceChargePct: 4, serviceKind: 'health', removable: true };
  const presets = { tipLowPct: 20, tipHighPct: 25 };

  await report(165, service);
  await report(130, { ...service, cardSurchargePct: 3 });
  await report(90, { ...service, ...presets, corkageAmount: 25 });
  await report(45, { ...service, ...presets, cardSurchargePct: 3 });
  await report(9, { serviceChargePct: 20, otherAmount: 2, otherLabel: 'Bread' });
  const { report: newest } = await report(2, { serviceChargePct: 20, note: 'On the last line.' });

  const owner = await api.owner(restaurant, {
    fees: [
      { type: 'card_surcharge', value: 0 },
      { type: 'large_party_gratuity', value: 18, partyMin: 6 },
    ],
    hours: [
      { weekday: 0, closed: true },
      span(4, '11:30', '14:30'),
      span(4, '17:30', '22:00'),
      span(6, '18:00', '02:00'),
    ],
  });
  return { restaurant, owner, newest };
}
