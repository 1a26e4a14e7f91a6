import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCategories } from '../../hooks/useCatalog';
import { useConfig } from '../../hooks/useConfig';
import { useKeepFavorites } from '../../hooks/useFavorites';
import { useUserQuery } from '../../hooks/useSession';
import { queryClient } from '../../services/queries';
import { startBackgroundWork, startServices } from '../../services/startServices';

// Read from the start, so that forms and optional features have them when the signal is gone.
function BackgroundWork() {
  useConfig();
  useCategories();
  useUserQuery();
  useKeepFavorites();
  useEffect(startBackgroundWork, []);
  return null;
}

export default function AppServices({ children }) {
  const [{ isReady, error }, setStartUp] = useState({ isReady: false });

  useEffect(() => {
    const starting = startServices();
    starting.then(
      () => setStartUp({ isReady: true }),
      (failure) => setStartUp({ error: failure }),
    );
    return () =>
      void starting.then(
        (stop) => stop(),
        () => null,
      );
  }, []);

  if (error) throw error;
  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <BackgroundWork />
    </QueryClientProvider>
  );
}
