export { createSoundOwner, type Sound, type SoundName, type SoundOwner } from './soundOwner';
export { waitFor } from './waitFor';
