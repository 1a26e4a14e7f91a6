import { Tabs } from 'expo-router/js-tabs';
import TabBar from '../../components/frame/TabBar';
import TabScene from '../../components/frame/TabScene';
import { useResumeSignIn } from '../../hooks/useSignIn';
import { colors } from '../../utils/theme';

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

export default function TabsLayout() {
  useResumeSignIn();
  return (
    <Tabs
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="catalog" />
      <Tabs.Screen name="scan" />
      <Tabs.Screen name="learn" />
      <Tabs.Screen name="sellers" />
      <Tabs.Screen name="staff" />
    </Tabs>
  );
}
