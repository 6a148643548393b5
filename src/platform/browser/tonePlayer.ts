const NOTE_DURATION_SECONDS = 0.22;
const PEAK_GAIN = 0.4;

/** Plays generated tones, as far as the browser's autoplay policy allows. */
export class TonePlayer {
  private readonly audio = new AudioContext();

  constructor() {
    // A suspended AudioContext can resume only after a user gesture.
    for (const eventName of ['keydown', 'pointerup']) {
      addEventListener(eventName, () => void this.audio.resume(), { capture: true });
    }
  }

  isBlocked(): boolean {
    return this.audio.state !== 'running';
  }

  playNotes(frequenciesHz: readonly number[]): void {
    // Notes scheduled while suspended would all sound at the next click.
    if (this.isBlocked()) {
      return;
    }
    for (const [index, frequency] of frequenciesHz.entries()) {
      const startTime = this.audio.currentTime + index * NOTE_DURATION_SECONDS;
      const endTime = startTime + NOTE_DURATION_SECONDS;
      const oscillator = new OscillatorNode(this.audio, { frequency, type: 'triangle' });
      const envelope = new GainNode(this.audio);
      envelope.gain.setValueAtTime(PEAK_GAIN, startTime).linearRampToValueAtTime(0, endTime);
      oscillator.connect(envelope).connect(this.audio.destination);
      oscillator.start(startTime);
      oscillator.stop(endTime);
    }
  }

  watchBlocked(listener: () => void): () => void {
    this.audio.addEventListener('statechange', listener);
    return () => {
      this.audio.removeEventListener('statechange', listener);
    };
  }
}
