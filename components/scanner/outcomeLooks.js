/** Each outcome has its own glyph and word as well as its colour. */
export const OUTCOME_LOOKS = {
  verified: { tone: 'done', icon: 'shield-checkmark' },
  unverified: { tone: 'waiting', icon: 'help-circle' },
  withdrawn: { tone: 'failed', icon: 'remove-circle' },
  ambiguous: { tone: 'accent', icon: 'git-branch-outline' },
  notFound: { tone: 'progress', icon: 'search' },
  unreachable: { tone: 'neutral', icon: 'cloud-offline-outline' },
};
