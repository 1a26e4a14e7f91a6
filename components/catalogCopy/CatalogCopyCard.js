import { StyleSheet, View } from 'react-native';
import { useCatalogCopy } from '../../hooks/useCatalogCopy';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { colors, radii, tones } from '../../utils/theme';
import Notice from '../Notice';

const LOOKS = {
  none: { tone: 'neutral', icon: 'cloud-download-outline' },
  idle: { tone: 'done', icon: 'cloud-done-outline' },
  awaitingApproval: { tone: 'accent', icon: 'cloud-download-outline' },
  downloading: { tone: 'progress', icon: 'cloud-download-outline' },
  interrupted: { tone: 'waiting', icon: 'cloud-offline-outline' },
};

function actionsFor(state, copy) {
  const action = (name, onPress) => ({ title: t(`catalogCopy.${name}`), onPress });
  const remove = copy.isLarge && action('remove', copy.remove);
  const choices = {
    awaitingApproval: [
      action('download', copy.download),
      !copy.isPostponed && action('notNow', copy.postpone),
    ],
    downloading: [remove],
    interrupted: [action('resume', copy.refresh), remove],
  };
  return (choices[state] ?? [action('refresh', copy.refresh)]).filter(Boolean);
}

/** The state of the offline copy. With `promptOnly` it shows only for a download that is too large to start unasked. */
export default function CatalogCopyCard({ promptOnly = false }) {
  const copy = useCatalogCopy();
  const state = copy.status;
  const percent = Math.floor(copy.share * 100);
  if (promptOnly && (!copy.isLarge || (state === 'awaitingApproval' && copy.isPostponed))) return null;

  const message = t(`catalogCopy.messages.${state}`, {
    age: copy.asOf && formatAge(copy.asOf),
    size: Math.max(0.1, copy.bytes / 1e6).toFixed(1),
    percent,
  });
  return (
    <Notice
      {...LOOKS[state]}
      title={t(`catalogCopy.titles.${state}`)}
      message={message}
      actions={actionsFor(state, copy)}
    >
      {state === 'downloading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('catalogCopy.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.card },
  fill: { height: '100%', backgroundColor: tones.progress.text },
});
