import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from './tones';

/** A passing note of an outcome. Anything that the ranger must act on belongs in a banner. */
export function showToast(message: string, tone: Tone = 'good'): void {
  Toast.show({ type: 'note', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}
