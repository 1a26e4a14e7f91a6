import { Fragment, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasDraft } from '../../hooks/useForms';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PendingWrite from '../PendingWrite';
import QueryView from '../QueryView';
import Screen from '../Screen';
import Text from '../Text';
import MessageBubble from './MessageBubble';
import ReplyBox from './ReplyBox';
import TicketStatus, { describeCategory } from './TicketStatus';

function TicketHeading({ ticket, children }) {
  return (
    <Card>
      <Text variant="eyebrow">{describeCategory(ticket.category).label}</Text>
      <Text variant="serifTitle" heading={2}>
        {ticket.subject}
      </Text>
      <View style={styles.facts}>
        <TicketStatus status={ticket.status} />
        <Text variant="caption">{t('tickets.thread.opened', { date: formatDate(ticket.createdAt) })}</Text>
      </View>
      {children}
    </Card>
  );
}

/**
 * A ticket's conversation, for either side. `thread` comes from useTicket or useStaffTicket, `describeAuthor(message)`
 * gives `{ author, isOwnSide }`, `intro(ticket)` joins the heading and `children(ticket)` follows the last message.
 */
export default function ThreadScreen({ thread, backTo, canReply, describeAuthor, intro, children }) {
  const { query, unsent, draftName } = thread;
  const hasDraft = useHasDraft(draftName);
  const scroller = useRef(null);
  const isGone = query.error?.status === 404;

  return (
    <Screen
      title={t('tickets.thread.title')}
      backTo={backTo}
      onRefresh={query.refetch}
      scrollProps={{
        ref: scroller,
        onContentSizeChange: () => scroller.current?.scrollToEnd({ animated: false }),
      }}
      footer={
        query.data && !isGone && (canReply || hasDraft) && <ReplyBox thread={thread} canSend={canReply} />
      }
    >
      <QueryView
        query={query}
        notFound={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('tickets.thread.notFound')}
            message={t('tickets.thread.notFoundHint')}
          />
        }
      >
        {(ticket) => (
          <>
            <TicketHeading ticket={ticket}>{intro?.(ticket)}</TicketHeading>
            {ticket.messages.map((message) => (
              <MessageBubble
                key={message.id}
                body={message.body}
                createdAt={message.createdAt}
                {...describeAuthor(message)}
              />
            ))}
          </>
        )}
      </QueryView>
      {unsent.map((entry) => (
        <Fragment key={entry.id}>
          <MessageBubble
            isOwnSide
            author={t('tickets.thread.you')}
            body={entry.payload.body}
            createdAt={entry.createdAt}
          />
          <PendingWrite entry={entry} />
        </Fragment>
      ))}
      {query.data && !isGone && unsent.length === 0 && children(query.data)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
