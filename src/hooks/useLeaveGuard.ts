import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while an attempt to leave waits for the keeper's answer. */
  isAsking: boolean;
  stay(): void;
  discard(): void;
  /** Lets every later navigation through. */
  release(): void;
}

/** Intercepts Close, Android's back button and iOS's swipe back while `hasChanges` is true. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, ({ data }) =>
    isReleased.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  return {
    isAsking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    discard() {
      setBlockedAction(null);
      if (blockedAction !== null) {
        navigation.dispatch(blockedAction);
      }
    },
    release() {
      isReleased.current = true;
    },
  };
}
