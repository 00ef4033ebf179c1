import { FEE_TYPES, feeOf, LIMITS } from '@fee-guide/rules';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dinersReportText, feeName } from '../fees/feeWords';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import FieldPair from '../kit/FieldPair';
import FormField from '../kit/FormField';
import GlyphButton from '../kit/GlyphButton';
import Panel from '../kit/Panel';
import TextLink from '../kit/TextLink';
import { BLANK_OTHER_FEE } from './ownerForm';

function dinersAmount({ evidence, currency }, type) {
  const fee = feeOf(evidence.dinerFees, type);
  return fee && dinersReportText({ mode: fee.mode, dinersReport: fee.value }, currency);
}

function FeeField({ type, restaurant, ...props }) {
  const { mode } = FEE_TYPES.find((fee) => fee.type === type);
  return (
    <FormField
      name={`fees.${type}.value`}
      label={feeName(type)}
      hint={dinersAmount(restaurant, type)}
      inputMode="decimal"
      suffix={mode === 'flat' ? restaurant.currency : '%'}
      {...props}
    />
  );
}

function OtherFees({ control, restaurant }) {
  const { t } = useTranslation('owner', { keyPrefix: 'otherFees' });
  const { fields, append, remove } = useFieldArray({ control, name: 'otherFees' });

  return (
    <>
      <View>
        <AppText variant="label" level={3}>
          {t('title')}
        </AppText>
        <AppText variant="small" tone="muted">
          {[t('hint'), dinersAmount(restaurant, 'other')].filter(Boolean).join(' ')}
        </AppText>
      </View>
      {fields.map(({ id }, index) => (
        <FieldPair
          key={id}
          narrow
          action={
            <GlyphButton
              icon="trash"
              label={t('remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        >
          <FormField
            control={control}
            name={`otherFees.${index}.label`}
            label={t('label', { number: index + 1 })}
          />
          <FormField
            control={control}
            name={`otherFees.${index}.value`}
            label={t('amount', { number: index + 1 })}
            inputMode="decimal"
            suffix={restaurant.currency}
          />
        </FieldPair>
      ))}
      {fields.length < LIMITS.ownerOtherFees && (
        <TextLink label={t('add')} className="-my-2" onPress={() => append(BLANK_OTHER_FEE)} />
      )}
    </>
  );
}

export function ScoredFeeFields(props) {
  const { t } = useTranslation('owner');
  return (
    <Panel title={t('restaurant:fees.title')} icon="note">
      <AppText variant="small" tone="muted">
        {t('feesHint')}
      </AppText>
      <FieldPair>
        <FeeField type="service_charge" {...props} />
        <FeeField type="card_surcharge" {...props} />
      </FieldPair>
      <FieldPair>
        <FeeField type="tip_prompt_low" {...props} />
        <FeeField type="tip_prompt_high" {...props} />
      </FieldPair>
      <Divider />
      <OtherFees {...props} />
    </Panel>
  );
}

export function WorthKnowingFields(props) {
  const { t } = useTranslation('owner');
  return (
    <Panel title={t('restaurant:worthKnowing.title')} icon="light-bulb">
      <FieldPair>
        <FeeField type="large_party_gratuity" {...props} />
        <FormField
          control={props.control}
          name="fees.large_party_gratuity.partyMin"
          label={t('partyMin')}
          inputMode="numeric"
        />
      </FieldPair>
      <FeeField type="corkage" {...props} />
    </Panel>
  );
}
