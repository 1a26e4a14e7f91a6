import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ScreenPaddingContext } from '../../hooks/useLayout';
import { t } from '../../i18n';
import { colors, radii, sizes, space } from '../../utils/theme';
import Text from '../Text';
import RequestQueue from './RequestQueue';

const WIDTH = 280;
const PADDING = { paddingTop: space.lg, paddingBottom: space.sm, paddingHorizontal: sizes.gutter };
const KEYS = {
  approve: 'Ctrl ↵',
  next: 'N',
  ask: 'Q',
  reject: 'R',
  checks: '1–4',
  ingredients: 'I',
  photo: 'F',
  zoom: 'Z',
  publish: 'P',
  leaveField: 'Esc',
};

/** The queue beside the request on screen, above a reminder of the keys. */
export default function DeskQueue({ currentId, filters }) {
  return (
    <View role="complementary" aria-label={t('staff.queues.requests')} style={styles.pane}>
      <ScreenPaddingContext value={PADDING}>
        <RequestQueue
          currentId={currentId}
          filters={filters}
          onFilter={(changed) => router.setParams(changed)}
          header={
            <Text variant="serifTitle" heading={2}>
              {t('staff.queues.requests')}
            </Text>
          }
        />
      </ScreenPaddingContext>
      <View role="list" aria-label={t('staff.keys.title')} style={styles.keys}>
        {Object.entries(KEYS).map(([action, key]) => (
          <View key={action} role="listitem" style={styles.shortcut}>
            <Text variant="badge" color="heading" style={styles.key}>
              {key}
            </Text>
            <Text variant="captionSmall">{t(`staff.keys.${action}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: WIDTH, borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    padding: sizes.gutter,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  shortcut: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  key: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    textAlign: 'center',
    borderRadius: radii.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
