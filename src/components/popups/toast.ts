import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeWriteError } from '../../domain/ruleError';

const DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  icon?: 'done' | 'egg' | 'info';
  onUndo?(): Promise<unknown>;
}

export function showToast(content: ToastContent): void {
  const needsTime = content.onUndo !== undefined || content.icon === 'info';
  Toast.show({
    type: 'journal',
    props: content,
    visibilityTime: needsTime ? EXTENDED_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showWriteError(error: unknown): void {
  showToast({ message: describeWriteError(error), icon: 'info' });
}

export function hideToast(): void {
  Toast.hide();
}
