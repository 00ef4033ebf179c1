import { CHARGE_TYPES, feeOf, SCORING } from '@fee-guide/rules';
import i18n from '../../locales';
import {
  briefFee,
  briefFigure,
  coverageText,
  dotted,
  dinersReportText,
  unverifiedCharges,
} from './feeWords';
import TagList from './TagList';

const t = i18n.getFixedT(null, 'fees');

const isCharge = (fee) => CHARGE_TYPES.includes(fee.type);
const isContradicted = (fee) => fee.dinersReport !== null;

/** A row names what is charged or contradicted. Where nothing is, it names what isn't charged. */
function feesWorthNaming({ fees, arithmetic }) {
  const scored = SCORING.scoredTypes.flatMap((type) => feeOf(fees, type) ?? []);
  const notable = scored.filter((fee) => (isCharge(fee) && fee.value > 0) || isContradicted(fee));
  return notable.length > 0 || arithmetic.noAddedFees ? notable : scored;
}

function tagsOfFee(fee, currency) {
  if (isContradicted(fee)) {
    const detail = dinersReportText(fee, currency);
    return { icon: 'people', label: dotted(briefFigure(fee, currency), detail) };
  }
  const name = briefFee(fee, currency);
  return fee.replacesTip ? [name, t('replacesTip.true')] : name;
}

function tagsOf(restaurant) {
  const { score, arithmetic, unverified, currency } = restaurant;
  return [
    ...(arithmetic.noAddedFees ? [t('noAddedFees')] : []),
    ...feesWorthNaming(restaurant).flatMap((fee) => tagsOfFee(fee, currency)),
    score === null ? t('common:shield.none') : coverageText(arithmetic, { short: true }),
    ...unverifiedCharges(unverified).map((charge) =>
      t('briefUnverified', { fee: briefFee(charge, currency) }),
    ),
  ];
}

/** The tags as one phrase, for a row whose label hides its children from screen readers. */
export const feeTagsText = (restaurant) =>
  tagsOf(restaurant)
    .map((tag) => tag.label ?? tag)
    .join(', ');

/** A restaurant's fees at a glance, with how much of its score is verified. */
export default function FeeTags({ restaurant }) {
  return <TagList tags={tagsOf(restaurant)} />;
}
