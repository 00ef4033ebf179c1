import { LIVE_DAYS, REPORT_EFFECTS } from '@fee-guide/rules';
import i18n from '../../locales';

const t = i18n.getFixedT(null, 'report');

function feeList(types) {
  const bothPresets = types.includes('tip_prompt_low') && types.includes('tip_prompt_high');
  const names = types.map((type) => (bothPresets && type.startsWith('tip_') ? 'tip_prompt' : type));
  return [...new Set(names)].map((name) => t(`feeInSentence.${name}`)).join(t('listSeparator'));
}

/** What a report did, a line for each kind of effect: "Now verified: service charge". */
export function effectsText(effects) {
  return REPORT_EFFECTS.flatMap((kind) => {
    const types = effects.filter(({ effect }) => effect === kind).map(({ type }) => type);
    return types.length > 0 ? t(`effect.${kind}`, { fees: feeList(types), days: LIVE_DAYS }) : [];
  }).join('\n');
}
