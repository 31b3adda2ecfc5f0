import { useEffect } from 'react';
import { hasBackend } from '../services/backend';
import { createUpdates } from '../services/updates';
import { useServices } from './services';

/** Leaves the first screen time to read what it needs. */
const AFTER_PAINT_MS = 1500;

/** For the root of the app, once it is ready. Without a backend, none of the updater's code runs. */
export function useContentUpdates() {
  const services = useServices();
  useEffect(() => {
    if (!hasBackend()) return undefined;
    const timer = setTimeout(() => services.get(createUpdates).start(), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [services]);
}
