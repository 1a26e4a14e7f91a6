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
import { t } from '../../i18n';

const ICONS = { articles: 'book-outline', videos: 'play-circle-outline' };

export default function LearnScreen() {
  const [kind, setKind] = useState('articles');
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

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
