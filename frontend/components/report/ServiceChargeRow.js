import { SERVICE_DETAILS, SERVICE_KINDS } from '@fee-guide/rules';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import TextLink from '../kit/TextLink';
import FeeRow from './FeeRow';

/** An optional question. A second tap takes the answer back, since "no" is not "didn't notice". */
function Question({ name, answers, labelOf }) {
  const { t } = useTranslation('report');
  const { field } = useController({ name });
  const question = t(`details.${name}`);

  return (
    <View className="gap-1">
      <AppText aria-hidden strong variant="small">
        {question}
      </AppText>
      <ChipGroup label={question}>
        {answers.map((answer) => (
          <ChoiceChip
            key={answer}
            label={labelOf(answer)}
            selected={field.value === answer}
            className="!min-w-16"
            onPress={() => field.onChange(field.value === answer ? null : answer)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export default function ServiceChargeRow(props) {
  const { t } = useTranslation('report');
  const { getValues } = useFormContext();
  const [detailed, setDetailed] = useState(() =>
    getValues(SERVICE_DETAILS).some((answer) => answer !== null),
  );
  const yesOrNo = { answers: [true, false], labelOf: (answer) => t(`details.${answer}`) };

  return (
    <FeeRow
      {...props}
      detailsLink={
        !detailed && <TextLink label={t('details.open')} onPress={() => setDetailed(true)} />
      }
    >
      {detailed && (
        <>
          <Question
            name="serviceKind"
            answers={SERVICE_KINDS}
            labelOf={(kind) => t(`fees:serviceKind.${kind}`)}
          />
          <Question name="replacesTip" {...yesOrNo} />
          <Question name="removable" {...yesOrNo} />
        </>
      )}
    </FeeRow>
  );
}
