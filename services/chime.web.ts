const PITCH_HZ = 880;
const VOLUME = 0.25;
const LENGTH_SEC = 0.6;

let audio: AudioContext | undefined;

/** A laptop cannot buzz, and someone in a plank cannot watch the clock. */
export function chime(): void {
  audio ??= new AudioContext();
  const endsAt = audio.currentTime + LENGTH_SEC;
  const fade = new GainNode(audio, { gain: VOLUME });
  fade.gain.setValueAtTime(VOLUME, audio.currentTime).exponentialRampToValueAtTime(0.001, endsAt);
  const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
  tone.connect(fade).connect(audio.destination);
  tone.start();
  tone.stop(endsAt);
}
