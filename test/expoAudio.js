// A stand-in for expo-audio 58, written from its Kotlin and Swift. Time passes only when a test says so.
import { Platform } from 'react-native';

const TICK_SEC = 0.2;
const isAndroid = () => Platform.OS === 'android';
const idle = () => ({ files: {}, mode: null, player: null, refusesSound: false, unreleased: new Set() });

/**
 * The device's side. `files` maps an address to a duration, or to 'broken' or 'silent'. Others last a minute.
 * `player` is the playlist that was last given the lock screen.
 */
export const speaker = idle();

afterEach(() => Object.assign(speaker, idle()));

class SharedObject {
  listeners = [];

  constructor() {
    speaker.unreleased.add(this);
  }
  get isReleased() {
    return !speaker.unreleased.has(this);
  }
  addListener = (_name, listener) => this.listeners.push(listener);
  removeAllListeners = () => (this.listeners = []);
  release = () => speaker.unreleased.delete(this);
  /** An event describes the moment it was sent, and arrives later. */
  emit(change) {
    const status = { ...this.currentStatus, ...change };
    return Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }
}

class AudioPlaylist extends SharedObject {
  playbackRate = 1;
  muted = false;
  wantsSound = false;
  isWaiting = false;
  resumesAfterCall = false;
  /** After an error, Android's player loads nothing until it is prepared again, which JavaScript cannot ask for. */
  isStopped = false;
  lockScreen = null;

  constructor({ sources, loop }) {
    super();
    Object.assign(this, { sources: [...sources], loop });
    this.skipTo(0);
  }

  get uri() {
    return this.sources[this.currentIndex]?.uri;
  }
  get speed() {
    return this.playbackRate;
  }
  get isPlaying() {
    return this.wantsSound && !this.isWaiting && !this.isStopped && this.duration > 0;
  }
  /** The first source is the app's silence. */
  get isSounding() {
    return this.isPlaying && !this.muted && this.uri !== this.sources[0].uri;
  }
  get currentStatus() {
    const { currentIndex, position: currentTime, duration, isWaiting } = this;
    // While it waits, Android reports what it means to do.
    const playing = this.isPlaying || (isWaiting && this.wantsSound && isAndroid());
    const isBuffering = !this.isStopped && (isWaiting || duration === 0);
    return { currentIndex, currentTime, duration, playing, isBuffering, didJustFinish: false };
  }

  add(source) {
    this.sources.push(source);
    this.emit();
  }
  remove(index) {
    this.sources.splice(index, 1);
    if (index === this.currentIndex) this.skipTo(isAndroid() ? index % this.sources.length : index - 1);
  }
  skipTo(currentIndex) {
    const item = (this.item = {});
    // iOS empties its queue, and then fills it again from the new place.
    if (!isAndroid()) this.emit({ duration: 0, currentTime: 0, playing: false, isBuffering: true });
    Object.assign(this, { currentIndex, position: 0, duration: 0, isWaiting: false });
    const file = speaker.files[this.uri] ?? 60;
    return this.emit().then(() => {
      if (this.item !== item || this.isStopped || file === 'silent') return undefined;
      if (file === 'broken') return this.breakStream();
      this.duration = file;
      return this.emit();
    });
  }
  play() {
    // Neither phone says that it has refused.
    if (speaker.refusesSound || this.wantsSound) return undefined;
    this.wantsSound = true;
    return this.isPlaying ? this.emit() : undefined;
  }
  pause() {
    if (isAndroid()) this.resumesAfterCall = false;
    return this.pauseFromOutside();
  }
  async seekTo(seconds) {
    // iOS may drop a seek in a file that has not loaded.
    if (this.duration > 0 || isAndroid()) this.position = seconds;
    if (this.isPlaying && isAndroid()) this.waitForBytes(true);
    this.isWaiting = false;
    await this.emit();
  }
  setActiveForLockScreen(_active, lockScreen, controls) {
    if (speaker.player) speaker.player.lockScreen = null;
    speaker.player = Object.assign(this, { lockScreen, controls });
  }
  updateLockScreenMetadata = (metadata) => (this.lockScreen &&= metadata);
  destroy = () => (this.lockScreen = null);

  // The rest is what happens to the phone.

  /** As the lock screen's pause button and unplugged headphones do. */
  pauseFromOutside() {
    const wasPlaying = this.isPlaying;
    this.wantsSound = false;
    return wasPlaying ? this.emit() : undefined;
  }
  /** @param {'play' | 'next' | 'previous'} button On the lock screen. */
  press(button) {
    if (button === 'play') return this.play();
    const isShown = this.controls[button === 'next' ? 'showNextTrack' : 'showPreviousTrack'];
    return isShown ? this.moveBy(button === 'next' ? 1 : -1) : undefined;
  }
  moveBy(step) {
    const index = this.currentIndex + step;
    return this.sources[index] || this.loop === 'all'
      ? this.skipTo((index + this.sources.length) % this.sources.length)
      : undefined;
  }
  waitForBytes(isWaiting) {
    this.isWaiting = isWaiting;
    return this.emit();
  }
  /** Android reports the error. iOS only drops the item. */
  breakStream() {
    if (isAndroid()) this.isStopped = true;
    else Object.assign(this, { position: 0, duration: 0 });
    return this.emit(isAndroid() && { error: { message: 'Source error', code: 2001 } });
  }
  /** Resolves when the call has begun, with the function that ends it. */
  async receiveCall() {
    this.resumesAfterCall = this.isPlaying;
    await this.pauseFromOutside();
    return () => this.resumesAfterCall && this.play();
  }
  /** One report's worth of sound. */
  tick() {
    if (!this.isPlaying) return undefined;
    this.position = Math.round(1000 * (this.position + TICK_SEC * this.playbackRate)) / 1000;
    return this.position < (this.realDuration ?? this.duration) ? this.emit() : this.moveBy(1);
  }
}

export const createAudioPlaylist = jest.fn((options) => new AudioPlaylist(options));

/** Only as much as the app uses on a phone: unlike iOS's playlist, it says why a file will not load. */
export function createAudioPlayer({ uri }) {
  const player = Object.assign(new SharedObject(), { remove() {} });
  player.emit({ error: speaker.files[uri] === 'broken' ? 'Source error' : null });
  return player;
}

export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
}
