import { expect } from './app.js';

/** For `beforeEach`. The app's audio element is never in the document, so this names it `window.sound`. */
export const exposeSound = ({ context }) =>
  context.addInitScript(() => {
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.sound = this;
      }
    };
    // Nothing else can press the system's media buttons.
    window.mediaButtons = {};
    const setHandler = navigator.mediaSession.setActionHandler.bind(navigator.mediaSession);
    navigator.mediaSession.setActionHandler = (name, handler) =>
      setHandler(name, (window.mediaButtons[name] = handler));
  });

export const pressMediaButton = (page, name) =>
  page.evaluate((action) => void window.mediaButtons[action]({ action }), name);

/** They are saved just after their recitation, and a reload in between would fetch them again. */
export const expectTimingsSaved = (page) =>
  expect
    .poll(() =>
      page.evaluate(async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('downloads');
        return (await Array.fromAsync(folder.keys())).some((name) => name.endsWith('.timings'));
      }),
    )
    .toBe(true);
