import { useRef, useState } from 'react';
import { RADII_KM } from '../domain/seller';
import { findPosition } from '../services/position';
import { useConfig } from './useConfig';
import { useRegion } from './useRegion';

/** Where Near me looks: the phone's position or, failing that, a city that the shopper picks. */
export function useNearby() {
  const region = useRegion();
  const isOffered = useConfig().nearbyRegions.includes(region);
  const [whereabouts, setWhereabouts] = useState({});
  const [radiusKm, setRadiusKm] = useState(RADII_KM[0]);
  const [isPicking, setPicking] = useState(false);
  const latestChoice = useRef(0);

  async function locate() {
    const choice = (latestChoice.current += 1);
    setWhereabouts({ isLocating: true });
    const result = await findPosition();
    // A city picked while the fix was on its way stands.
    if (choice !== latestChoice.current) return;
    setWhereabouts(result);
    if (result.problem) setPicking(true);
  }

  function chooseCity(city) {
    latestChoice.current += 1;
    setWhereabouts({ city, place: { lat: city.lat, lng: city.lng } });
    setPicking(false);
  }

  return {
    ...whereabouts,
    isOffered,
    region,
    radiusKm,
    setRadiusKm,
    isPicking,
    setPicking,
    locate,
    chooseCity,
  };
}
