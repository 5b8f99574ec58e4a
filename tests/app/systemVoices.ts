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
        window.spoken.push({ text: utterance.text, voice: utterance.voice.name, rate: utterance.rate });
        utterance.onstart({});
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
