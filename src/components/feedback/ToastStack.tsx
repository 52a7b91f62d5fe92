import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { dismissToastAtom, type Toast, toastsAtom } from '@/atoms/toasts';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAction } from '@/hooks/useAction';

export function ToastStack(): ReactNode {
  const toasts = useAtomValue(toastsAtom);
  const dismissToast = useSetAtom(dismissToastAtom);

  const handleUndo = useAction('This could not be undone', (toast: Toast) => {
    toast.onUndo?.();
    dismissToast(toast.id);
  });

  return toasts.map((toast) => (
    <View key={toast.id} className="min-h-12 w-full flex-row items-center rounded-2xl bg-text">
      <AppText variant="secondary" color="background" className="flex-1 px-4 py-2">
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <Touchable
          aria-label="Undo"
          accessibilityHint={toast.message}
          onPress={() => handleUndo(toast)}
          className="justify-center px-4"
        >
          <AppText variant="strong" color="primaryBackground">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  ));
}
