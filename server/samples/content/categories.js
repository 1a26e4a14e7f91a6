export const SAMPLE_CATEGORIES = [
  { name: 'Cleansers', kind: 'skincare' },
  { name: 'Toners', kind: 'skincare' },
  { name: 'Serums', kind: 'skincare' },
  { name: 'Moisturizers', kind: 'skincare' },
  { name: 'Sunscreens', kind: 'skincare' },
  { name: 'Eye and lip care', kind: 'skincare' },
  { name: 'Masks', kind: 'treatment' },
  { name: 'Peels and exfoliants', kind: 'treatment' },
  { name: 'Supplements', kind: 'supplement' },
];
