import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Like the preset's mock of `Modal`, but also calls `onDismiss` after closing, as only iOS does. */
export default function MockModal({ visible = true, onDismiss, ...props }) {
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (visible && Platform.OS === 'ios') return () => notifyDismissed();
  }, [visible]);

  return visible ? createElement('Modal', props) : null;
}
