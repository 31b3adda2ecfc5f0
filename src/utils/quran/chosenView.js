import { needsFlowingText } from '../platform/access';

/** @param {import('../services').Services} services Until one is chosen, flowing text is for those who know or need it. */
export const chosenView = ({ settings, place }) =>
  settings.get().view ?? (place.get() || needsFlowingText() ? 'flow' : 'page');
