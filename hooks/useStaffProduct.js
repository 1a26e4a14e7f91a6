import { auditEntrySchema, staffProductSchema } from '../domain/moderation';
import { useApiList, useApiQuery } from './useApiQuery';

const READS = { resource: 'staffProducts', isPrivate: true, refreshOnFocus: true };

export function useStaffProduct(id) {
  return useApiQuery({ ...READS, path: `/staff/products/${id}`, schema: staffProductSchema });
}

export function useProductHistory(id) {
  return useApiList({ ...READS, path: `/staff/products/${id}/history`, item: auditEntrySchema });
}
