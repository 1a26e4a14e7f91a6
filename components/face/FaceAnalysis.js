import { useState } from 'react';
import FaceCamera from './FaceCamera';
import FaceConsent from './FaceConsent';
import FaceResult from './FaceResult';

/** Consent, then the camera, then the hints. Consent is asked on every visit and never stored. */
export default function FaceAnalysis() {
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hints, setHints] = useState(null);

  if (!hasAgreed) return <FaceConsent onAgreed={() => setHasAgreed(true)} />;
  if (!hints) return <FaceCamera onHints={setHints} />;
  return <FaceResult hints={hints} onRetake={() => setHints(null)} />;
}
