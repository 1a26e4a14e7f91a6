import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { needsConfirmation } from '../../domain/moderation';
import { REQUEST_PHOTO_LIMIT, isOpen } from '../../domain/request';
import { useKeys } from '../../hooks/useKeys';
import { useFormScroll, useIsDesk } from '../../hooks/useLayout';
import { useStaffWrite } from '../../hooks/useStaffProduct';
import { useApproval, useReadAhead } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import { keyboardScrolling } from '../../utils/focus';
import { goBack } from '../../utils/navigation';
import { space } from '../../utils/theme';
import Button from '../Button';
import Card from '../Card';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import Notice from '../Notice';
import PhotoGrid from '../requests/PhotoGrid';
import RequestPhoto from '../requests/RequestPhoto';
import Timeline from '../requests/Timeline';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Screen from '../Screen';
import StaleNotice from '../StaleNotice';
import ApprovalForm from './ApprovalForm';
import DecisionBar from './DecisionBar';
import DeskPhotos from './DeskPhotos';
import PhotoCheck from './PhotoCheck';
import ProductAlerts from './ProductAlerts';
import RequestFacts from './RequestFacts';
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

function NothingToDecide({ request }) {
  const closedOrWaiting = isOpen(request) ? 'waiting' : 'closed';
  const product = request.productId && {
    title: t('staff.product.title'),
    href: `/staff/products/${request.productId}`,
  };
  return (
    <>
      <Notice
        message={t(`staff.decision.${request.status === 'pending' ? 'ownCase' : closedOrWaiting}`)}
        action={product}
      />
      {!useIsDesk() && <PhotoGrid urls={request.photoUrls} columns={REQUEST_PHOTO_LIMIT} />}
    </>
  );
}

/** One request of the queue, as `query` read it. Each decision leads to the next that is not in `decidedIds`. */
export default function DecisionScreen({ query, filters, decidedIds, onDecided }) {
  const request = query.data;
  const { id, name, version, events, photoUrls } = request;
  const others = request.others.filter((other) => !decidedIds.includes(other.id));
  const nextId = decidedIds.includes(request.nextId) ? null : request.nextId;
  const canDecide = request.status === 'pending' && !request.isOwnCase;

  const approval = useApproval(request);
  const { form, target } = approval;
  const write = useStaffWrite('staff.decideRequest', request, form);
  const { page, anchor, showError, showTop } = useFormScroll();
  const isDesk = useIsDesk();
  const [unconfirmedBody, setUnconfirmedBody] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  useReadAhead(nextId, filters);
  useKeys({ n: nextId && (() => moveTo(nextId)) });

  function decide(action, body) {
    // Only an approval settles the other people's requests for this barcode.
    const [settled, left] = action === 'approve' ? [others, []] : [[], others];
    return write.send(
      { action, body },
      {
        message: t(`staff.decision.done.${action}`, { name }),
        onRefused: showTop,
        onTaken() {
          onDecided([id, ...settled.map((other) => other.id)]);
          moveTo(left[0]?.id ?? nextId);
        },
      },
    );
  }

  async function approve(values) {
    const body = approval.toBody(values);
    if (!needsConfirmation(target)) return decide('approve', body);
    setUnconfirmedBody(body);
    return setIsConfirming(true);
  }

  const isBusy = form.formState.isSubmitting || ['sending', 'sent'].includes(write.entry?.state);
  const footer =
    canDecide && (isBusy || !write.isUnderWay) ? (
      <DecisionBar
        form={form}
        isBusy={isBusy}
        canApprove={approval.isReady}
        onApprove={() => form.handleSubmit(approve, showError)()}
        onNote={(action, note) => decide(action, { version, note })}
      />
    ) : (
      <Button
        title={t(nextId ? 'staff.decision.next' : 'staff.decision.backToQueue')}
        onPress={() => moveTo(nextId)}
      />
    );
  const details = (
    <>
      <StaleNotice query={query} />
      <StaffWriteState entry={write.entry} />
      <RequestFacts request={request} />
      {events.length > 1 && <Timeline events={events} />}
      {canDecide ? (
        <ApprovalForm request={request} approval={approval} anchor={anchor} />
      ) : (
        <NothingToDecide request={request} />
      )}
      {others.length > 0 && <OtherRequests others={others} />}
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('staff.decision.confirm.title')}
        message={t('staff.decision.confirm.message')}
        confirmTitle={t('staff.decision.confirm.action')}
        onConfirm={() => decide('approve', { ...unconfirmedBody, confirmed: true })}
        onClose={() => setIsConfirming(false)}
      >
        {target && <ProductAlerts product={target} />}
      </ConfirmSheet>
    </>
  );
  const frame = {
    title: t('staff.decision.title'),
    backTo: '/staff',
    actions: nextId && (
      <IconButton
        icon="play-skip-forward-outline"
        label={t('staff.decision.skip')}
        onPress={() => moveTo(nextId)}
      />
    ),
  };

  if (!isDesk) {
    return (
      <Screen {...frame} footer={footer} onRefresh={query.refetch} scrollProps={{ ref: page }}>
        {details}
      </Screen>
    );
  }
  return (
    <Screen {...frame} wide layout="fixed">
      <View style={styles.panes}>
        <View style={styles.photos}>
          <DeskPhotos urls={photoUrls} control={form.control} canPublish={canDecide} />
          {canDecide && <PhotoCheck query={approval.photoCheck} reading={approval.reading} />}
        </View>
        <View style={styles.form}>
          <ScrollView ref={page} {...keyboardScrolling()} contentContainerStyle={styles.details}>
            {details}
          </ScrollView>
          <Card style={styles.bar}>{footer}</Card>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg },
  photos: { flex: 3, gap: space.md },
  form: { flex: 2, minWidth: 420, maxWidth: 620, gap: space.md },
  details: { gap: space.md },
  bar: { padding: space.md, gap: space.sm },
});
