import { Tabs } from 'expo-router';
import { usePrefetchedTable } from '../../components/compare/deferredTable';
import TabBar, { TAB_ICONS } from '../../components/navigation/TabBar';

export default function MainTabs() {
  usePrefetchedTable();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
