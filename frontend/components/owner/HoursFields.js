import { LIMITS } from '@fee-guide/rules';
import { Fragment } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WEEK_FROM_MONDAY, weekdayName } from '../hours/hoursWords';
import AppText from '../kit/AppText';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import Divider from '../kit/Divider';
import FieldPair from '../kit/FieldPair';
import FormField from '../kit/FormField';
import GlyphButton from '../kit/GlyphButton';
import Panel from '../kit/Panel';
import TextLink from '../kit/TextLink';
import { BLANK_SPAN } from './ownerForm';

const DAY_STATES = ['open', 'closed', 'unknown'];

function SpanFields({ control, weekday, index, onRemove }) {
  const { t } = useTranslation('owner', { keyPrefix: 'hours' });
  const place = { day: weekdayName(weekday), number: index + 1 };

  return (
    <FieldPair
      narrow
      action={
        onRemove && <GlyphButton icon="trash" label={t('remove', place)} onPress={onRemove} />
      }
    >
      {['opens', 'closes'].map((end) => (
        <FormField
          key={end}
          control={control}
          name={`days.${weekday}.spans.${index}.${end}`}
          label={t(end)}
          aria-label={t('field', { ...place, end: t(end) })}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </FieldPair>
  );
}

function DayFields({ control, weekday, onCopy }) {
  const { t } = useTranslation('owner', { keyPrefix: 'hours' });
  const { field: state } = useController({ control, name: `days.${weekday}.state` });
  const { fields, append, remove } = useFieldArray({ control, name: `days.${weekday}.spans` });
  const day = weekdayName(weekday);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <AppText variant="label" level={3}>
          {day}
        </AppText>
        <ChipGroup label={day} className="max-w-full">
          {DAY_STATES.map((choice) => (
            <ChoiceChip
              key={choice}
              label={t(`state.${choice}`)}
              selected={choice === state.value}
              onPress={() => state.onChange(choice)}
            />
          ))}
        </ChipGroup>
      </View>
      {state.value === 'open' && (
        <>
          {fields.map(({ id }, index) => (
            <SpanFields
              key={id}
              control={control}
              weekday={weekday}
              index={index}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
            {fields.length < LIMITS.spansPerDay && (
              <TextLink
                label={t('add')}
                aria-label={t('addLabel', { day })}
                onPress={() => append(BLANK_SPAN)}
              />
            )}
            {onCopy && <TextLink label={t('copy')} onPress={onCopy} />}
          </View>
        </>
      )}
    </>
  );
}

export default function HoursFields({ form }) {
  const { t } = useTranslation('owner');
  const firstOpenDay = useWatch({
    control: form.control,
    name: 'days',
    compute: (days) => WEEK_FROM_MONDAY.find((weekday) => days[weekday].state === 'open') ?? null,
  });

  function copyFirstOpenDay() {
    const { days } = form.getValues();
    const takesCopy = (weekday) => weekday !== firstOpenDay && days[weekday].state !== 'closed';
    for (const weekday of WEEK_FROM_MONDAY.filter(takesCopy)) {
      form.setValue(`days.${weekday}.spans`, days[firstOpenDay].spans, { shouldDirty: true });
      form.setValue(`days.${weekday}.state`, 'open', { shouldDirty: true });
      form.clearErrors(`days.${weekday}`);
    }
  }

  return (
    <Panel title={t('restaurant:hours.title')} icon="clock">
      <AppText variant="small" tone="muted">
        {t('hours.hint')}
      </AppText>
      {WEEK_FROM_MONDAY.map((weekday) => (
        <Fragment key={weekday}>
          <Divider />
          <DayFields
            control={form.control}
            weekday={weekday}
            onCopy={weekday === firstOpenDay ? copyFirstOpenDay : undefined}
          />
        </Fragment>
      ))}
    </Panel>
  );
}
