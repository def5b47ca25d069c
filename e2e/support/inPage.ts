// These functions run in the page.

/** Lets `window.skippedMs` move the touches' clock on, so that no test waits between taps. */
export function controlTouchTime() {
  const { get } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  window.skippedMs = 0;
  Object.defineProperty(Event.prototype, 'timeStamp', {
    get() {
      return get.call(this) + window.skippedMs;
    },
  });
}

/** Stops the device's time at `start`, plus whatever has been `advanced`. */
export function controlDate(start) {
  const time = () => start + Number(localStorage.getItem('advanced'));
  window.Date = class extends Date {
    static now = time;
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [time()]));
    }
  };
}

/** Lists what is put in the store, as `window.writes`. */
export function watchWrites() {
  const { put } = IDBObjectStore.prototype;
  window.writes = [];
  IDBObjectStore.prototype.put = function (text, key) {
    const request = put.call(this, text, key);
    const write = { key, length: text.length, state: 'pending' };
    window.writes.push(write);
    for (const state of ['complete', 'abort']) {
      this.transaction.addEventListener(state, () => (write.state = state));
    }
    return request;
  };
}

export const putInStore = entries =>
  new Promise(resolve => {
    const opening = indexedDB.open('rombo', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      entries.forEach(([key, text]) =>
        transaction.objectStore('entries').put(text, key),
      );
      transaction.oncomplete = () => resolve(opening.result.close());
    };
  });

/** Resolves once nothing has changed for a few frames. A spinner never stops, and is given up on. */
export async function comeToRest() {
  const [STILL_FRAMES, MOST_FRAMES] = [4, 90];
  let still = 0;
  const changes = new MutationObserver(() => (still = 0));
  changes.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  await document.fonts.ready;
  for (let frame = 0; frame < MOST_FRAMES && still < STILL_FRAMES; frame += 1) {
    await new Promise(requestAnimationFrame);
    const isMoving = document
      .getAnimations()
      .some(({ playState }) => playState === 'running');
    still = isMoving ? 0 : still + 1;
  }
  changes.disconnect();
}
