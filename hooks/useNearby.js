import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { RADII_KM } from '../domain/seller';
import { onWake } from '../services/connection';
import { findPosition } from '../services/position';
import { useConfig, useRegion } from './useConfig';

/** Where Near me looks: the phone's position or, failing that, a city that the shopper picks. */
export function useNearby(isChosen) {
  const region = useRegion();
  const isOffered = useConfig().nearbyRegions.includes(region);
  const isOpen = isOffered && isChosen;
  const [whereabouts, setWhereabouts] = useState({});
  const [radiusKm, setRadiusKm] = useState(RADII_KM[0]);
  const [isPicking, setPicking] = useState(false);
  // Counts the shopper's choices, so that a position that arrives after a later choice is dropped.
  const choices = useRef(0);

  async function locate() {
    const choice = (choices.current += 1);
    setWhereabouts({ isLocating: true });
    const result = await findPosition({ mayAsk: true });
    if (choice !== choices.current) return;
    setWhereabouts(result);
    if (result.problem) setPicking(true);
  }

  function chooseCity(city) {
    choices.current += 1;
    setWhereabouts({ city, place: { lat: city.lat, lng: city.lng } });
    setPicking(false);
  }

  // The shopper may have travelled whenever the list comes back into view. It stays up while we look.
  const follow = useEffectEvent(async () => {
    if (!whereabouts.place || whereabouts.city) return;
    const choice = choices.current;
    const { place } = await findPosition({ mayAsk: false });
    if (place && choice === choices.current) setWhereabouts({ place });
  });
  const isInView = useIsFocused() && isOpen;
  useEffect(() => {
    if (!isInView) return undefined;
    follow();
    return onWake(follow);
  }, [isInView]);

  return {
    ...whereabouts,
    isOffered,
    isOpen,
    region,
    radiusKm,
    setRadiusKm,
    isPicking,
    setPicking,
    locate,
    chooseCity,
  };
}
