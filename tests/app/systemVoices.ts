/** Runs in the page. Stands in for the system's voices, which a test machine may not have. */
export function installSystemVoices() {
  const voice = (name, lang, localService = true) => ({ name, lang, localService, voiceURI: name });
  let current = null;
  window.spoken = [];
  window.installedVoices = [
    voice('Yuna', 'ko-KR'),
    voice('Online', 'en-US', false),
    voice('Daniel', 'en-GB'),
    voice('Samantha', 'en-US'),
  ];
  window.SpeechSynthesisUtterance = function () {};
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      get speaking() {
        return current !== null;
      },
      getVoices: () => window.installedVoices,
      speak(utterance) {
        if (window.voicesAreStuck) return;
        current = utterance;
        const { text, rate, volume } = utterance;
        window.spoken.push({
          text,
          voice: utterance.voice.name,
          rate,
          ...(volume === 0 && { silent: true }),
        });
        utterance.onstart({});
        utterance.onboundary?.({ charIndex: 0 });
        setTimeout(() => {
          if (current !== utterance) return;
          current = null;
          utterance.onend({});
        }, 600);
      },
      cancel() {
        const interrupted = current;
        current = null;
        interrupted?.onerror({ error: 'interrupted' });
      },
    },
  });
}
