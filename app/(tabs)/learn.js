import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AdBanner from '../../components/ads/AdBanner';
import EmptyState from '../../components/EmptyState';
import LessonCard from '../../components/learn/LessonCard';
import PagedList from '../../components/PagedList';
import PageTitle from '../../components/PageTitle';
import PillBar from '../../components/PillBar';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useGridColumns } from '../../hooks/useLayout';
import { useLessons } from '../../hooks/useLearn';
import { useOpeningParam } from '../../hooks/useScreen';
import { t } from '../../i18n';

const ICONS = { articles: 'book-outline', videos: 'play-circle-outline' };

function Learn({ initialKind }) {
  const [kind, setKind] = useState(initialKind);
  // A lesson's card is as wide as two of a product's.
  const columns = Math.max(1, Math.floor(useGridColumns() / 2));
  const tabs = Object.entries(ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`learn.tabs.${value}`),
  }));

  return (
    <Screen documentTitle={t('learn.title')} header={<TabHeader />} layout="list">
      <PagedList
        query={useLessons(kind)}
        columns={columns}
        renderItem={(lesson) => <LessonCard lesson={lesson} style={styles.card} />}
        header={
          <>
            <PageTitle title={t('learn.title')} subtitle={t('learn.subtitle')} />
            <PillBar mode="tabs" label={t('learn.title')} options={tabs} value={kind} onChange={setKind} />
          </>
        }
        footer={<AdBanner />}
        empty={
          <EmptyState
            compact
            icon={ICONS[kind]}
            title={t(`learn.empty.${kind}`)}
            message={t('learn.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

export default function LearnScreen() {
  const { value: kind, opening } = useOpeningParam('kind');
  return <Learn key={opening} initialKind={kind === 'videos' ? kind : 'articles'} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
