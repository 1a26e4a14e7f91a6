import { router } from 'expo-router';
import { useRef } from 'react';
import { REQUEST_PHOTO_LIMIT, isOpen } from '../../domain/request';
import { useStaffWrite } from '../../hooks/useStaffProduct';
import { useApproval, useReadAhead } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import { formatAge } from '../../utils/dates';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import IconButton from '../IconButton';
import Notice from '../Notice';
import PhotoGrid from '../requests/PhotoGrid';
import RequestPhoto from '../requests/RequestPhoto';
import RequestSummary from '../requests/RequestSummary';
import Timeline from '../requests/Timeline';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Screen from '../Screen';
import StaleNotice from '../StaleNotice';
import Text from '../Text';
import ApprovalForm from './ApprovalForm';
import DecisionBar from './DecisionBar';
import StaffWriteState from './StaffWriteState';

// The screen stays and its request changes, so hundreds of decisions leave one step to go back.
const moveTo = (id) => (id ? router.setParams({ id }) : goBack('/staff'));

function OtherRequests({ others }) {
  return (
    <RowGroup title={t('staff.decision.others')}>
      {others.map(({ id, name, brand, photoUrls }) => (
        <Row
          key={id}
          leading={<RequestPhoto photo={photoUrls[0]} size={44} />}
          title={name}
          subtitle={brand}
          onPress={() => moveTo(id)}
        />
      ))}
    </RowGroup>
  );
}

function NotPending({ request }) {
  const product = request.productId && {
    title: t('staff.product.title'),
    href: `/staff/products/${request.productId}`,
  };
  return (
    <>
      <Notice
        message={t(isOpen(request) ? 'staff.decision.waiting' : 'staff.decision.closed')}
        action={product}
      />
      <PhotoGrid urls={request.photoUrls} columns={REQUEST_PHOTO_LIMIT} />
    </>
  );
}

/** One request of the queue, as `query` read it within `filters`. Each decision leads on to the next. */
export default function DecisionScreen({ query, filters }) {
  const request = query.data;
  const { name, status, version, events, others, nextId, peopleCount, createdAt } = request;
  const approval = useApproval(request);
  const write = useStaffWrite('staff.decideRequest', request);
  const page = useRef(null);
  useReadAhead(nextId, filters);
  const showTop = () => page.current?.scrollTo({ y: 0 });

  async function decide(action, body) {
    const isTaken = await write.send({ action, body }, t(`staff.decision.done.${action}`, { name }));
    // Only an approval settles the other people's requests for this barcode.
    if (isTaken) moveTo(action === 'approve' ? nextId : (others[0]?.id ?? nextId));
    else showTop();
  }

  const approve = (values) => (approval.barcode ? decide('approve', approval.toBody(values)) : showTop());
  const isBusy = approval.form.formState.isSubmitting || ['sending', 'sent'].includes(write.entry?.state);
  const footer =
    status === 'pending' && (isBusy || !write.isUnderWay) ? (
      <DecisionBar
        isBusy={isBusy}
        onApprove={() => approval.form.handleSubmit(approve)()}
        onNote={(action, note) => decide(action, { version, note })}
      />
    ) : (
      <Button
        title={t(nextId ? 'staff.decision.next' : 'staff.decision.backToQueue')}
        onPress={() => moveTo(nextId)}
      />
    );
  const skip = nextId && (
    <IconButton
      icon="play-skip-forward-outline"
      label={t('staff.decision.skip')}
      onPress={() => moveTo(nextId)}
    />
  );

  return (
    <Screen
      title={t('staff.decision.title')}
      backTo="/staff"
      actions={skip}
      footer={footer}
      onRefresh={query.refetch}
      scrollProps={{ ref: page }}
    >
      <StaleNotice query={query} />
      <StaffWriteState entry={write.entry} />
      <RequestSummary request={request}>
        <Text variant="caption">
          {t('staff.queue.people', { count: peopleCount })} · {formatAge(createdAt)}
        </Text>
      </RequestSummary>
      {events.length > 1 && <Timeline events={events} />}
      {status === 'pending' ? (
        <ApprovalForm request={request} approval={approval} />
      ) : (
        <NotPending request={request} />
      )}
      {others.length > 0 && <OtherRequests others={others} />}
    </Screen>
  );
}
