import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Divider from '../kit/Divider';
import FieldMessage from '../kit/FieldMessage';
import FormField from '../kit/FormField';
import Panel from '../kit/Panel';
import FeeRow from './FeeRow';
import { problemText } from './refusalWords';
import ServiceChargeRow from './ServiceChargeRow';

/** The five rows that every report is asked for. */
export default function BillPanel({ currency, anchor }) {
  const { t } = useTranslation('report');
  const { errors } = useFormState();
  const rowProps = (field) => ({ field, currency, ref: anchor(field) });

  return (
    <Panel flush title={t('panel')} icon="checklist">
      <View ref={anchor('fees')} className="px-3 pb-0.5 pt-1">
        <FieldMessage error={problemText(errors.fees?.message)} className="pt-1.5" />
        <ServiceChargeRow {...rowProps('serviceChargePct')} />
        <Divider />
        <FeeRow {...rowProps('cardSurchargePct')} />
        <Divider />
        <FeeRow {...rowProps('tipLowPct')} />
        <Divider />
        <FeeRow {...rowProps('tipHighPct')} />
        <Divider />
        <FeeRow {...rowProps('otherAmount')}>
          <View ref={anchor('otherLabel')}>
            <FormField name="otherLabel" label={t('field.otherLabel')} />
          </View>
        </FeeRow>
      </View>
    </Panel>
  );
}
