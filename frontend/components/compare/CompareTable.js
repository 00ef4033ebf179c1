import { FEE_TYPES } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { feeName } from '../fees/feeWords';
import { useWallClock } from '../hours/useWallClock';
import AppText from '../kit/AppText';
import { KeyboardAwareScrollView } from '../kit/keyboard';
import Panel from '../kit/Panel';
import ColumnHeads from './ColumnHeads';
import CompareRow from './CompareRow';
import { feeFacts, hoursFacts, scoreFacts } from './rowFacts';
import SharedEstimate from './SharedEstimate';
import { useColumns } from './useColumns';

const WORTH_KNOWING = ['large_party_gratuity', 'corkage'];
const FEES = FEE_TYPES.map(({ type }) => type).filter((type) => !WORTH_KNOWING.includes(type));
const ROOM_ABOVE_KEYBOARD = 48;

/** `children` are notices, shown above the first row. */
export default function CompareTable({ restaurants, billForm, children }) {
  const { t } = useTranslation('compare');
  const { columns, stacked, measure } = useColumns(restaurants);
  const clock = useWallClock();

  const feeRows = (types) =>
    types.map((type) => (
      <CompareRow
        key={type}
        columns={columns}
        title={feeName(type)}
        factsOf={(restaurant) => feeFacts(restaurant, type)}
      />
    ));

  return (
    <>
      {/* The names stay in view while the rows scroll. Stacked cells carry their own. */}
      <View className="mx-4 mb-2" onLayout={measure}>
        {!stacked && <ColumnHeads columns={columns} />}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 px-4 pb-6 pt-0.5">
          {stacked && <ColumnHeads columns={columns} />}
          {children}
          <Panel flush>
            <CompareRow hideTitle columns={columns} title={t('score')} factsOf={scoreFacts} />
          </Panel>
          <Panel flush icon="note" title={t('fees')}>
            {feeRows(FEES)}
          </Panel>
          <Panel flush icon="light-bulb" title={t('worthKnowing')}>
            {feeRows(WORTH_KNOWING)}
          </Panel>
          <Panel flush icon="clock" title={t('hoursToday')}>
            <CompareRow
              hideTitle
              columns={columns}
              title={t('hoursToday')}
              factsOf={(restaurant) => hoursFacts(restaurant, clock)}
            />
          </Panel>
          <SharedEstimate columns={columns} billForm={billForm} />
          <AppText variant="small" tone="muted" className="text-center">
            {t('swipeHint')}
          </AppText>
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}
