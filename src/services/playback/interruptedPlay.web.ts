// Expo's web players drop the promise of play(), which rejects when a pause comes before the sound does.
// That is only the learner tapping quickly, so it is kept from being reported as an error.
window.addEventListener(
  'unhandledrejection',
  (event) => {
    const { reason } = event;
    if (reason instanceof DOMException && reason.name === 'AbortError' && reason.message.includes('play()')) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  },
  { capture: true },
);

export {};
