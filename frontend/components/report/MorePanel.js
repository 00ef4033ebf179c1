import { LIMITS } from '@fee-guide/rules';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Divider from '../kit/Divider';
import FormField from '../kit/FormField';
import Panel from '../kit/Panel';
import TextLink from '../kit/TextLink';
import AppText from '../kit/AppText';
import FeeRow from './FeeRow';

function NoteField() {
  const { t } = useTranslation('report');
  const { length } = useWatch({ name: 'note' }).trim();

  // The count stands apart from the field's message, so that it shows beside "too long" as well.
  return (
    <>
      <FormField name="note" label={t('field.note')} multiline />
      <AppText
        variant="small"
        tone={length > LIMITS.note ? 'error' : 'muted'}
        className="px-1 text-right"
      >
        {t('field.noteCount', { length, limit: LIMITS.note })}
      </AppText>
    </>
  );
}

/** What few reports need, a step away. */
export default function MorePanel({ currency, anchor }) {
  const { t } = useTranslation('report');
  const { getValues } = useFormContext();
  const [open, setOpen] = useState(() => {
    const { largePartyPct, corkageAmount, note } = getValues();
    return largePartyPct.on || corkageAmount.on || note !== '';
  });
  const rowProps = (field) => ({ field, currency, ref: anchor(field) });

  if (!open) {
    return (
      <TextLink
        label={t('more.open')}
        className="-my-3 self-center"
        onPress={() => setOpen(true)}
      />
    );
  }

  return (
    <Panel flush title={t('more.panel')} icon="light-bulb">
      <View className="px-3 pb-3 pt-1">
        <FeeRow {...rowProps('largePartyPct')}>
          <View ref={anchor('largePartyMin')}>
            <FormField name="largePartyMin" label={t('field.largePartyMin')} inputMode="numeric" />
          </View>
        </FeeRow>
        <Divider />
        <FeeRow {...rowProps('corkageAmount')} />
        <Divider />
        <View ref={anchor('note')} className="gap-1 pt-3">
          <NoteField />
        </View>
      </View>
    </Panel>
  );
}
