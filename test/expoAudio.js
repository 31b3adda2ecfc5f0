// A stand-in for expo-audio, with the habits of its Kotlin and Swift. Time passes only when a test says so.
import { Platform } from 'react-native';

const TICK_SEC = 0.2;

/** The device's side: `files` maps an address to a duration, or to 'broken' or 'silent'. Others last a minute. */
export const speaker = { files: {}, mode: null, player: null, refusesSound: false };

afterEach(() => Object.assign(speaker, { files: {}, mode: null, player: null, refusesSound: false }));

class AudioPlayer {
  listeners = [];
  speed = 1;
  wantsSound = false;
  isWaiting = false;
  /** Android's. A player without it is told of no call. */
  hasFocus = false;
  lockScreen = null;
  isReleased = false;

  constructor(source) {
    this.replace(source);
  }

  get isSounding() {
    return this.wantsSound && !this.isWaiting && this.duration > 0 && this.position < this.duration;
  }
  get playing() {
    return this.isSounding;
  }
  get currentTime() {
    return this.position;
  }
  get paused() {
    return Platform.OS === 'ios' ? !this.wantsSound : !this.isSounding;
  }
  get currentStatus() {
    const { position: currentTime, duration, isWaiting } = this;
    // While it waits, Android reports what it means to do.
    const playing = this.isSounding || (isWaiting && this.wantsSound && Platform.OS === 'android');
    const isBuffering = isWaiting || duration === 0;
    return { currentTime, duration, playing, isBuffering, didJustFinish: false, error: null };
  }

  addListener = (_name, listener) => this.listeners.push(listener);
  removeAllListeners = () => (this.listeners = []);
  /** An event describes the moment it was sent, and arrives later. */
  emit(change) {
    const status = { ...this.currentStatus, ...change };
    return Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  replace({ uri }) {
    Object.assign(this, { uri, position: 0, duration: 0 });
    const file = speaker.files[uri] ?? 60;
    Promise.resolve().then(() => {
      if (this.uri !== uri || file === 'silent') return;
      if (file !== 'broken') this.duration = file;
      this.emit(file === 'broken' ? { error: 'Source error' } : {});
    });
  }
  play() {
    if (speaker.refusesSound) throw new Error('The audio session could not be activated');
    this.hasFocus = true;
    this.playFromLockScreen();
  }
  pause() {
    const wasSounding = this.isSounding;
    Object.assign(this, { wantsSound: false, hasFocus: false });
    if (wasSounding) this.emit();
  }
  async seekTo(seconds) {
    this.position = seconds;
    if (this.isSounding && Platform.OS === 'android') this.waitForBytes(true);
    this.isWaiting = false;
    await this.emit();
    if (this.duration > 0 && seconds >= this.duration) Promise.resolve().then(() => this.emit({ didJustFinish: true }));
  }
  setPlaybackRate = (speed) => (this.speed = speed);
  setActiveForLockScreen = (_active, metadata) => (this.lockScreen = metadata);
  updateLockScreenMetadata = (metadata) => (this.lockScreen &&= metadata);
  clearLockScreenControls = () => (this.lockScreen = null);
  remove() {}
  release = () => (this.isReleased = true);

  playFromLockScreen() {
    if (this.wantsSound) return undefined;
    this.wantsSound = true;
    return this.emit();
  }
  waitForBytes(isWaiting) {
    this.isWaiting = isWaiting;
    this.hasFocus &&= !isWaiting;
    return this.emit();
  }
  /** Resolves when the call has begun, with the function that ends it. */
  async receiveCall() {
    if (Platform.OS === 'android' && !this.hasFocus) return () => {};
    this.wantsSound = false;
    await this.emit();
    return () => {
      if (Platform.OS === 'ios') this.speed = 1;
      return this.playFromLockScreen();
    };
  }

  /** One report's worth of sound. */
  tick() {
    if (!this.isSounding) return undefined;
    this.position = Math.min(Math.round(1000 * (this.position + TICK_SEC * this.speed)) / 1000, this.duration);
    return this.emit({ didJustFinish: this.position === this.duration });
  }
}

export const createAudioPlayer = jest.fn((source) => (speaker.player = new AudioPlayer(source)));

export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
}
