import { router } from 'expo-router';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';

/** One thing to rule on, under a link to its restaurant. `barred` says why there are no `actions`. */
export default function QueueEntry({ restaurant, hint, barred, actions, children }) {
  return (
    <Panel flush>
      <View role="group" aria-label={restaurant.name}>
        <MenuRow
          role="link"
          label={restaurant.name}
          hint={hint}
          onPress={() => router.push(`/restaurant/${restaurant.id}`)}
        />
        <Divider />
        <View className="gap-2.5 p-3.5">
          {children}
          {barred ? (
            <AppText variant="small" tone="muted">
              {barred}
            </AppText>
          ) : (
            <View className="flex-row flex-wrap gap-2">{actions}</View>
          )}
        </View>
      </View>
    </Panel>
  );
}
