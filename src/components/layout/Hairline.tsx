import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Hairline(): ReactNode {
  return <View className="border-t-hairline border-separator" />;
}
