import { LIVE_DAYS } from '@fee-guide/rules';
import i18n from '../../locales';

const t = i18n.getFixedT(null, 'report');

const EFFECT_ORDER = [
  'verified',
  'confirmed',
  'needs_one_more',
  'differs',
  'superseded',
  'expired',
  'own_listing',
  'inactive',
];

function feeList(types) {
  const bothPresets = types.includes('tip_prompt_low') && types.includes('tip_prompt_high');
  const names = types.map((type) => (bothPresets && type.startsWith('tip_') ? 'tip_prompt' : type));
  return [...new Set(names)].map((name) => t(`feeInSentence.${name}`)).join(t('listSeparator'));
}

/** What a report did, a line for each kind of effect: "Now verified: service charge". */
export function effectsText(effects) {
  return EFFECT_ORDER.flatMap((kind) => {
    const types = effects.filter(({ effect }) => effect === kind).map(({ type }) => type);
    return types.length > 0 ? t(`effect.${kind}`, { fees: feeList(types), days: LIVE_DAYS }) : [];
  }).join('\n');
}
