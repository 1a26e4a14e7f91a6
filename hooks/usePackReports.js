import { packGroupSchema, packReportSchema } from '../domain/report';
import { useApiList } from './useApi';
import { usePendingWrites } from './useOutbox';

const READ = { resource: 'packReports', isPrivate: true, refreshOnFocus: true };

/**
 * The user's "My pack looks different" reports, about one product or all: `rows` of `{ report, pending }`, newest
 * first. An unsent one is made from its `pending` write, and its `photoUrls` name files on the device.
 */
export function useMyPackReports(productId) {
  const query = useApiList({
    ...READ,
    path: '/me/pack-reports',
    query: { productId },
    item: packReportSchema,
    persist: true,
  });
  const unlisted = usePendingWrites('pack.report')
    .filter(({ payload }) => !productId || payload.productId === productId)
    .filter(({ reply }) => !query.items.some(({ id }) => id === reply?.id))
    .map((pending) => {
      const { id, createdAt, payload, reply } = pending;
      return { pending, report: reply ?? { ...payload, id, createdAt, photoUrls: payload.photos } };
    });
  return { query, rows: [...unlisted.reverse(), ...query.items.map((report) => ({ report }))] };
}

/** For staff: the products that have open pack reports. */
export const usePackGroups = () =>
  useApiList({ ...READ, path: '/staff/pack-reports', item: packGroupSchema });

/** For staff: a product's open pack `reports`, without those that a decision in `pending` has dealt with. */
export function useOpenPackReports(productId) {
  const query = useApiList({
    ...READ,
    path: `/staff/products/${productId}/pack-reports`,
    item: packReportSchema,
  });
  const pending = usePendingWrites('pack.decide').filter(({ payload }) => payload.productId === productId);
  const decidedIds = pending.flatMap(({ payload }) => payload.reportIds);
  return { query, pending, reports: query.items.filter(({ id }) => !decidedIds.includes(id)) };
}
