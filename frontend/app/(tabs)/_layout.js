import { Tabs } from 'expo-router';
import { usePrefetchedTable } from '../../components/compare/deferredTable';
import TabBar, { TAB_ICONS } from '../../components/navigation/TabBar';
import { usePalette } from '../../providers/AppearanceProvider';

export default function MainTabs() {
  const { page } = usePalette();
  usePrefetchedTable();

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: page } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
