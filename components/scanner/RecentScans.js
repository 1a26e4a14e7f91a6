import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { t } from '../../i18n';
import { useScanHistory } from '../../stores/scan';
import Section from '../Section';
import HistoryRow from './HistoryRow';

const SHOWN = 3;

/** Home's last few scans; nothing before the first. */
export default function RecentScans() {
  const latest = useScanHistory((history) => history.entries);
  // Home lies behind the Scanner, where new rows would only compete with the verdict being drawn.
  const [entries, setEntries] = useState(latest);
  if (useIsFocused() && entries !== latest) setEntries(latest);
  if (entries.length === 0) return null;

  const title = t('scan.history.recent');
  const seeAll = { title: t('common.seeAll'), label: t('common.seeAllOf', { title }), href: '/history' };
  return (
    <Section title={title} icon="time-outline" action={seeAll}>
      {entries.slice(0, SHOWN).map((entry) => (
        <HistoryRow key={entry.digits} entry={entry} />
      ))}
    </Section>
  );
}
