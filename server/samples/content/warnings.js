/** One of each warning, on invented products. The first barcode is printed in the README. */
export const SAMPLE_WARNINGS = [
  {
    barcode: '9520000000257',
    kind: 'recall',
    text: 'Sample warning. These batches protect less than their SPF says. Return the bottle for a refund.',
    batches: ['B7K21', 'B7K22'],
    ageDays: 3,
  },
  {
    barcode: '9520000000394',
    kind: 'recall',
    text: 'Sample warning. Bacteria were found in the powder. Stop using it and return it for a refund.',
    batches: [],
    ageDays: 9,
  },
  {
    barcode: '9520000000226',
    kind: 'counterfeit',
    text: 'Sample warning. Copies are being sold online. They have a white dropper bulb, where the real one is lilac.',
    batches: [],
    ageDays: 14,
  },
  {
    barcode: '9520000000301',
    kind: 'safety',
    text: 'Sample warning. The cap can come off in a bag. Keep the bottle upright and away from children.',
    batches: [],
    ageDays: 21,
  },
];
