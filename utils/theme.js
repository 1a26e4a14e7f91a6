export const colors = {
  page: '#faf7f5',
  card: '#ffffff',
  inset: '#f3ece8',
  heading: '#191716',
  body: '#3d3734',
  supporting: '#665e59',
  meta: '#6f6660',
  placeholder: '#736a64',
  chevron: '#968981',
  hairline: '#e8e0db',
  outline: '#d9cec7',
  inputBorder: '#968981',
  primary: '#9c686d',
  accent: '#8f5a5a',
  accentWash: '#f7ecec',
  accentEdge: '#efd9d9',
  rose: '#c98b8b',
  star: '#fbbf24',
  danger: '#b82418',
  ink: '#191716',
  onDark: '#ffffff',
  onDarkSupporting: '#d9cec7',
  onDarkWash: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(25, 23, 22, 0.6)',
  transparent: 'transparent',
};

/** The colours of a state. Each `text` is readable on its `wash`, on a card and on the page. */
export const tones = {
  neutral: { text: colors.supporting, wash: colors.inset, edge: colors.hairline },
  accent: { text: colors.accent, wash: colors.accentWash, edge: colors.accentEdge },
  waiting: { text: '#8f5300', wash: '#f1e9df', edge: '#e1ceb5' },
  progress: { text: '#2a5da8', wash: '#e7e9ee', edge: '#c4cfe1' },
  done: { text: '#256a42', wash: '#e8ece6', edge: '#c5d7ca' },
  failed: { text: colors.danger, wash: '#f6eae8', edge: '#e0bdb7' },
  alarm: { text: colors.onDark, wash: colors.danger, edge: colors.danger },
  ink: { text: colors.onDark, wash: colors.ink, edge: colors.ink },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const radii = { xs: 4, sm: 8, md: 12, button: 14, card: 16, lg: 20, xl: 24, sheet: 28, pill: 999 };

export const sizes = {
  touch: 44,
  control: 52,
  header: 48,
  tabBar: 62,
  barInset: 12,
  gutter: 16,
  content: 680,
};

export const shadows = {
  card: { boxShadow: '0 3px 10px rgba(61, 55, 52, 0.05)' },
  bar: { boxShadow: '0 4px 16px rgba(61, 55, 52, 0.1)' },
  primary: { boxShadow: '0 8px 16px rgba(156, 104, 109, 0.18)' },
};

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.card,
    ...shadows.card,
  },
  bar: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.pill,
    ...shadows.bar,
  },
};
