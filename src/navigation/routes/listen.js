import { CollectionScreen } from '../../screens/listen/CollectionScreen';
import { SpeakerScreen } from '../../screens/listen/SpeakerScreen';

/**
 * @typedef {object} Params
 * @property {{ id: string }} Speaker
 * @property {{ id: string }} Collection
 */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Speaker: { path: 'listen/speaker/:id', screen: () => SpeakerScreen },
  Collection: { path: 'listen/:id', screen: () => CollectionScreen },
};
