import { router } from 'expo-router';
import { useOwnRequestFor } from '../../hooks/useRequests';
import { useSignInGate } from '../../hooks/useSignIn';
import { t } from '../../i18n';
import Button from '../Button';
import Notice from '../Notice';
import { STATUS_TONES } from './RequestStatus';

function describeOwn({ unsent, request }) {
  if (request)
    return { state: request.status, tone: STATUS_TONES[request.status], href: `/requests/${request.id}` };
  const hasFailed = unsent.state === 'failed';
  return {
    state: hasFailed ? 'failed' : 'unsent',
    tone: hasFailed ? 'failed' : 'waiting',
    href: '/requests',
  };
}

/**
 * Offers to send a code in, or shows the shopper's own request for it.
 * `onNavigate(go)` lets a sheet close before it calls `go`.
 */
export default function RequestAction({ barcode, symbology, product, onNavigate = (go) => go() }) {
  const gate = useSignInGate();
  const own = useOwnRequestFor({ barcode, symbology });

  if (own.unsent || own.request) {
    const { state, tone, href } = describeOwn(own);
    const view = { title: t('requests.action.view'), onPress: () => onNavigate(() => router.push(href)) };
    return <Notice tone={tone} title={t(`requests.action.${state}`)} action={view} />;
  }
  if (product?.withdrawn) return null;

  const { name, brand, categoryId } = product ?? {};
  const known = Object.entries({ barcode, symbology, name, brand, categoryId }).filter(([, value]) => value);
  const href = `/requests/new?${known.map(([key, value]) => `${key}=${encodeURIComponent(value)}`).join('&')}`;
  return (
    <Button
      icon="paper-plane-outline"
      variant={product ? 'secondary' : 'primary'}
      title={t(product ? 'requests.action.request' : 'requests.action.submit')}
      onPress={() => onNavigate(() => gate({ href }))}
    />
  );
}
