import { router } from 'expo-router';
import { discardWrite } from '../../hooks/useOutbox';
import { cancelRequest, isUnneeded, requestIdOf } from '../../hooks/useRequests';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import Card from '../Card';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import RequestHeading from './RequestHeading';

function Unneeded({ entry: { id, error } }) {
  const { product, request } = error.details;
  const view = product
    ? { title: t('requests.viewProduct'), href: `/product/${product.id}` }
    : { title: t('requests.action.view'), href: `/requests/${request.id}` };
  return (
    <Notice
      title={t('requests.unneeded.title')}
      message={t(`requests.unneeded.${error.code}`)}
      actions={[view, { title: t('requests.unneeded.dismiss'), onPress: () => discardWrite(id) }]}
    />
  );
}

function Unsent({ entry }) {
  const isEdit = entry.command === 'request.edit';
  const formHref = isEdit ? `/requests/${entry.payload.id}/edit` : `/requests/new?entry=${entry.id}`;
  const isOvertaken = entry.error?.code === 'stale_version';
  // Staff may have this request although its reply never came, so discarding it has to cancel it as well.
  const cancels = !isEdit && (entry.mayHaveArrived || entry.payload.requestId);
  const cancelling = {
    message: t('requests.cancel.unsent'),
    run: () => cancelRequest({ ...entry.payload, id: requestIdOf(entry) }, { replaces: entry.id }),
  };
  return (
    <PendingWrite
      entry={entry}
      refusal={isOvertaken ? t('requests.form.overtaken') : undefined}
      discard={cancels ? cancelling : undefined}
      onEdit={() => router.push(formHref)}
    />
  );
}

/** A submission or edit that is still in the outbox, with its state and what can be done about it. */
export default function UnsentRequestCard({ entry }) {
  const { name, brand, photos } = entry.payload;
  return (
    <Card>
      <RequestHeading
        photo={photos[0]}
        name={name}
        brand={brand}
        caption={formatDate(entry.createdAt)}
        opens={false}
      />
      {isUnneeded(entry) ? <Unneeded entry={entry} /> : <Unsent entry={entry} />}
    </Card>
  );
}
