import { speak } from 'expo-speech';

export function say(text: string): void {
  // With an audio session of its own, iOS lowers the music for the voice and raises it again afterwards.
  speak(text, { language: 'en', useApplicationAudioSession: false });
}
