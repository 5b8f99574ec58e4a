import fs from 'node:fs';
import path from 'node:path';

/** Runs in the page. */
function playFileOnAudioClock() {
  const { createMediaStreamSource, resume } = AudioContext.prototype;
  const { getUserMedia } = MediaDevices.prototype;
  let context, buffer;

  AudioContext.prototype.resume = function () {
    return resume.call((context = this));
  };
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const wav = !window.hearsCaptureDevice && (await window.readMicrophoneFile());
    buffer =
      wav && (await context.decodeAudioData(Uint8Array.from(atob(wav), (byte) => byte.charCodeAt(0)).buffer));
    return getUserMedia.call(this, constraints);
  };
  AudioContext.prototype.createMediaStreamSource = function (stream) {
    if (!buffer) return createMediaStreamSource.call(this, stream);
    // Silence follows the file, for longer than any take.
    const padded = this.createBuffer(1, 40 * this.sampleRate, this.sampleRate);
    padded.copyToChannel(buffer.getChannelData(0), 0);
    const source = new AudioBufferSourceNode(this, { buffer: padded });
    source.start();
    return source;
  };
}

/**
 * Gives each take every sample of the device's WAV file. Chromium's capture device runs on the wall clock, so a busy
 * machine loses words from it. A page that sets `hearsCaptureDevice` goes on hearing that.
 */
export async function steadyMicrophone(context, device) {
  const file = path.join(device.folder, 'microphone.wav');
  await context.exposeFunction(
    'readMicrophoneFile',
    () => fs.existsSync(file) && fs.readFileSync(file, 'base64'),
  );
  await context.addInitScript(`if (window.MediaDevices) (${playFileOnAudioClock})()`);
}
