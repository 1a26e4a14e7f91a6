import { View } from 'react-native';
import { t } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import Section from '../Section';
import StatusCapsule from '../StatusCapsule';
import TimelineEntry from './TimelineEntry';

const LOOKS = {
  submitted: { icon: 'paper-plane-outline', tone: 'accent' },
  corrected: { icon: 'create-outline', tone: 'accent' },
  needs_info: { icon: 'help', tone: 'progress' },
  edited: { icon: 'create-outline', tone: 'accent' },
  product_listed: { icon: 'link-outline', tone: 'done' },
  finished: { icon: 'checkmark-done', tone: 'accent' },
  approved: { icon: 'checkmark', tone: 'done' },
  rejected: { icon: 'close', tone: 'failed' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

/** Everything that has happened to a request, oldest first. */
export default function Timeline({ events }) {
  return (
    <Section card icon="time-outline" title={t('requests.detail.timeline')}>
      <View>
        {events.map(({ position, type, note, changes, points, createdAt }, index) => {
          const kind = type in LOOKS ? type : 'other';
          return (
            <TimelineEntry
              key={position}
              {...LOOKS[kind]}
              title={t(`requests.events.${kind}`)}
              caption={formatDateTime(createdAt)}
              note={note}
              changes={changes}
              isLast={index === events.length - 1}
            >
              {points > 0 && (
                <StatusCapsule
                  tone="accent"
                  icon="ribbon-outline"
                  label={t('requests.detail.points', { count: points })}
                />
              )}
            </TimelineEntry>
          );
        })}
      </View>
    </Section>
  );
}
