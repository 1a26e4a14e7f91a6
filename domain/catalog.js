import { z } from 'zod';
import { productSchema } from './product.js';

export const SORTS = ['new', 'popular', 'rating'];

export const railsSchema = z.object({ new: z.array(productSchema), popular: z.array(productSchema) });
