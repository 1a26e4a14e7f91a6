import { z } from 'zod';
import { productSchema } from './product.js';

export const RADII_KM = [10, 25, 50];

export const sellerSchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  description: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  geohash: z.string(),
  region: z.string(),
  hours: z.string(),
  verified: z.boolean(),
  sample: z.boolean(),
  distanceKm: z.number().optional(),
});

const priceText = z.string().nullable();
export const offeredProductSchema = productSchema.extend({ priceText });
export const offeringSellerSchema = sellerSchema.extend({ priceText });
