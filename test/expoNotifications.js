// expo-notifications' native modules, after their Kotlin and Swift. The library's own JavaScript runs on top of them.
const { Platform } = require('react-native');

const IOS_LIMIT = 64;
const isIos = () => Platform.OS === 'ios';

const unused = () => ({
  /** 'undetermined', 'granted' or 'denied'. `answer` is what the user will say. */
  permission: 'undetermined',
  answer: 'granted',
  /** Android 14 starts without it. */
  mayBeExact: true,
  requests: new Map(),
  /** Android's, which the library's list outlives. By id, whether each is exact. */
  alarms: new Map(),
  channels: new Map(),
  lastResponse: null,
});
const system = unused();
const listeners = new Set();

function addListener(event, listener) {
  const entry = { event, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
}
const emit = (name, value) => [...listeners].forEach(({ event, listener }) => event === name && listener(value));

/** Android hands the data back as text. */
const serialise = ({ identifier, content: { data, ...content } }) => ({
  identifier,
  content: isIos() ? { ...content, data } : { ...content, dataString: JSON.stringify(data) },
});

const momentOf = ({ type, timestamp, year, month, day, hour, minute }) =>
  type === 'date' ? timestamp : new Date(year, month - 1, day, hour, minute).getTime();

const scheduler = {
  getAllScheduledNotificationsAsync: jest.fn(async () => [...system.requests.values()].map(serialise)),
  scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
    if (!isIos() && trigger.type !== 'date') throw new Error(`Trigger of type: ${trigger.type} is not supported`);
    const at = momentOf(trigger);
    if (isIos() && (at <= Date.now() || system.permission !== 'granted')) throw new Error('Failed to schedule');
    if (at < Date.now()) return identifier;
    if (isIos() && !system.requests.has(identifier) && system.requests.size === IOS_LIMIT) return identifier;
    system.requests.set(identifier, { identifier, content, trigger, at });
    system.alarms.set(identifier, system.mayBeExact);
    return identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (identifier) => {
    system.requests.delete(identifier);
    system.alarms.delete(identifier);
  }),
};

const permission = async () => ({
  status: system.permission,
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
});
const exactness = async () => ({ granted: system.mayBeExact });
const permissions = {
  getPermissionsAsync: jest.fn(permission),
  requestPermissionsAsync: jest.fn(() => {
    if (system.permission === 'undetermined') system.permission = system.answer;
    return permission();
  }),
  getExactAlarmPermissionsAsync: exactness,
  requestExactAlarmPermissionsAsync() {
    system.mayBeExact = system.answer === 'granted';
    return exactness();
  },
};

const handler = { addListener, handleNotificationAsync: jest.fn(async () => {}) };

module.exports = {
  system,
  scheduler,
  permissions,
  handler,
  channels: { setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel) },
  emitter: {
    addListener,
    emit,
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
  },
  /** What waits, the soonest first. */
  waiting: () => [...system.requests.values()].sort((a, b) => a.at - b.at),
  /** As when it falls due with the app in front. */
  deliver: (request) => emit('onHandleNotification', { id: request.identifier, notification: { request } }),
  tap(request) {
    system.lastResponse = { notification: { request: serialise(request) } };
    emit('onDidReceiveNotificationResponse', system.lastResponse);
  },
  reset: () => void Object.assign(system, unused()),
};
