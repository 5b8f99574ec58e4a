import { EventEmitter } from 'node:events';

/** expo-video's player as iOS has it: state changes are reported late, and setting the rate plays. */
export class FakeVideoPlayer extends EventEmitter {
  status = 'loading';
  playing = false;
  wantsToPlay = false;
  currentTime = 0;
  rate = 1;
  timeUpdateEventInterval = 0;

  set playbackRate(rate) {
    this.rate = rate;
    this.wantsToPlay = true;
  }
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
  play() {
    this.wantsToPlay = true;
  }
  pause() {
    this.wantsToPlay = false;
  }
  report() {
    this.playing = this.wantsToPlay;
    this.emit('playingChange', { isPlaying: this.playing });
  }
  become(status) {
    this.status = status;
    this.emit('statusChange', { status });
  }
  tick(seconds) {
    this.emit('timeUpdate', { currentTime: (this.currentTime = seconds) });
  }
}
