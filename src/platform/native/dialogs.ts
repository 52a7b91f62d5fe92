import { Alert } from 'react-native';

import type { Dialogs } from '../system';

export const dialogs: Dialogs = {
  showDialog({ title, message, buttons }) {
    // iOS positions the cancel button by its style. Android positions by index: the first button
    // goes to the left, or to the bottom when long labels stack.
    const orderedButtons = [
      ...buttons.filter((button) => button.style === 'cancel'),
      ...buttons.filter((button) => button.style !== 'cancel'),
    ];
    return new Promise((resolve) => {
      const alertButtons = orderedButtons.map(({ value, label, style }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    });
  },
};
