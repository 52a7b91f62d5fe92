import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useContactActions } from '@/hooks/vendors/useContactActions';
import type { Vendor } from '@/lib/types/vendor';
import { VENDOR_TYPE_LABELS } from '@/lib/vendors/vendorTypes';

type VendorRowProps = {
  vendor: Vendor;
};

export const VendorRow = memo(function VendorRow({ vendor }: VendorRowProps): ReactNode {
  const navigation = useAppNavigation();
  const actions = useContactActions(vendor);
  const isCompact = useIsCompactLayout();

  const typeLabel = VENDOR_TYPE_LABELS[vendor.type];

  return (
    <View
      className={`border-t-hairline border-separator ${isCompact ? '' : 'flex-row items-center gap-2'}`}
    >
      <Touchable
        aria-label={`${vendor.name}, ${typeLabel}${vendor.preferred ? ', Preferred' : ''}`}
        accessibilityHint="Opens the vendor"
        onPress={() => navigation.navigate('VendorDetail', { vendorId: vendor.id })}
        className={isCompact ? 'pt-3' : 'flex-1 py-4'}
      >
        <View className="flex-row items-center gap-1.5">
          <AppText className="shrink">{vendor.name}</AppText>
          {vendor.preferred && <AppIcon name="star" size={16} color="warningFill" />}
        </View>
        <AppText variant="secondary">{typeLabel}</AppText>
      </Touchable>
      <View className={`flex-row ${isCompact ? '-ml-3' : ''}`}>
        {Object.values(actions).map(({ title, ...buttonProps }) => (
          <RoundButton key={title} variant="plain" {...buttonProps} />
        ))}
      </View>
    </View>
  );
}, isDeepEqual);
