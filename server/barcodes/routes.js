import { MINUTE_MS } from '../../domain/limits.js';
import { photoScanSchema } from '../../domain/photoScan.js';
import { PUBLIC } from '../http/access.js';
import { uploadRouteSchema, withUpload } from '../http/upload.js';

export function barcodeRoutes(app, context) {
  app.post(
    '/barcodes/read',
    {
      config: { ...PUBLIC, rateLimit: { max: 20, timeWindow: MINUTE_MS } },
      schema: {
        summary: 'Read the barcodes in a photo, which is not kept',
        ...uploadRouteSchema,
        response: { 200: photoScanSchema },
      },
    },
    withUpload(async (bytes) => {
      const codes = await context.barcodeReader.read(bytes);
      return { barcodes: [...new Set(codes.flatMap(({ keys }) => keys))], codes };
    }),
  );
}
