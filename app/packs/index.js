import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import PackReportCard from '../../components/reports/PackReportCard';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useMyPackReports } from '../../hooks/usePackReports';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function MyPackReportsScreen() {
  const { user } = useSession();
  const { query, rows } = useMyPackReports();
  return (
    <Screen title={t('reports.pack.mine')} backTo="/profile" layout={user ? 'list' : 'fixed'}>
      {user ? (
        <PagedList
          query={query}
          items={rows}
          keyOf={({ report }) => report.id}
          renderItem={(row) => <PackReportCard {...row} />}
          empty={
            <EmptyState
              icon="camera-outline"
              title={t('reports.pack.none')}
              message={t('reports.pack.noneHint')}
              action={{ title: t('reports.pack.scan'), href: '/scan' }}
            />
          }
        />
      ) : (
        <SignInPrompt icon="camera-outline" message={t('reports.pack.signIn')} />
      )}
    </Screen>
  );
}
