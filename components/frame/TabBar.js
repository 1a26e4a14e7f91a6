import { StyleSheet, View } from 'react-native';
import { useClearance } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { colors, radii, shadows, sizes, space, surfaces } from '../../utils/theme';
import Icon from '../Icon';
import Pressable from '../Pressable';
import Text from '../Text';

const ICONS = {
  index: 'home',
  catalog: 'grid',
  scan: 'barcode',
  learn: 'book',
  sellers: 'storefront',
  staff: 'shield-checkmark',
};

// Six labels share 336 points on the narrowest phone.
const LABEL_SCALE = 1.15;

export default function TabBar({ state, navigation }) {
  const { user } = useSession();
  const { bottom, side } = useClearance();
  const inset = side - sizes.gutter + sizes.barInset;
  const current = state.routes[state.index];
  const routes = state.routes.filter(({ name }) => name !== 'staff' || user?.isModerator);

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      aria-label={t('common.tabs.label')}
      style={[styles.bar, { bottom, left: inset, right: inset }]}
    >
      {routes.map((route) => (
        <Tab key={route.key} name={route.name} isCurrent={route === current} onPress={() => open(route)} />
      ))}
    </View>
  );
}

function Tab({ name, isCurrent, onPress }) {
  const label = t(`common.tabs.${name}`);
  const icon = isCurrent ? ICONS[name] : `${ICONS[name]}-outline`;
  const color = isCurrent ? 'accent' : 'meta';
  return (
    <Pressable role="tab" label={label} selected={isCurrent} onPress={onPress} style={styles.tab}>
      {name === 'scan' ? (
        <View style={styles.scan}>
          <Icon name={icon} size={24} color="onDark" />
        </View>
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...surfaces.bar,
    position: 'absolute',
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: space.sm + 1,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 0 },
  scan: {
    width: 48,
    height: 48,
    marginBottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    ...shadows.primary,
  },
});
