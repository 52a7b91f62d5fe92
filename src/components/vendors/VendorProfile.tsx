import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { InfoChip } from '@/components/chips/InfoChip';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import { useContactActions } from '@/hooks/vendors/useContactActions';
import type { Vendor } from '@/lib/types/vendor';
import { VENDOR_TYPE_LABELS } from '@/lib/vendors/vendorTypes';

type VendorProfileProps = {
  vendor: Vendor;
  onEdit(): void;
};

/** The name, the contact actions and every filled field of `vendor`. */
export function VendorProfile({ vendor, onEdit }: VendorProfileProps): ReactNode {
  const actions = useContactActions(vendor);

  const filledFields = [
    { label: 'Contact person', value: vendor.contactPerson },
    { label: 'Phone', value: vendor.phone },
    { label: 'Website', value: vendor.website },
    { label: 'Address', value: vendor.address },
    { label: 'Notes', value: vendor.notes },
  ].filter(({ value }) => value !== null);

  return (
    <>
      <View className="gap-2">
        <AppText role="heading" variant="title">
          {vendor.name}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          <InfoChip label={VENDOR_TYPE_LABELS[vendor.type]} />
          {vendor.preferred && <InfoChip label="Preferred" icon="star" color="warning" />}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {Object.values(actions).map(({ icon, title, label, disabled, onPress }) => (
          <Touchable
            key={title}
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            className="min-w-[88px] grow items-center gap-1 rounded-2xl bg-primaryBackground p-3"
          >
            <AppIcon name={icon} />
            <AppText variant="strong" color="primary">
              {title}
            </AppText>
          </Touchable>
        ))}
      </View>
      <RowGroup>
        {filledFields.map(({ label, value }) => (
          <View key={label} accessible className="py-2.5">
            <AppText variant="secondary">{label}</AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
        <ButtonRow icon="create-outline" label="Edit details" onPress={onEdit} />
      </RowGroup>
    </>
  );
}
