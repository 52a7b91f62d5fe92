import { Platform } from 'react-native';

import { useOpenLink } from '@/hooks/useOpenLink';
import { getMapUrl, getPhoneUrl } from '@/lib/links';
import type { IconName } from '@/lib/types/common';
import type { Vendor } from '@/lib/types/vendor';

type ContactAction = {
  icon: IconName;
  /** The visible name, such as "Call". */
  title: string;
  /** The accessible name, which includes the vendor's name. */
  label: string;
  disabled: boolean;
  onPress(): void;
};

/** Returns the call, map and website actions of `vendor`. An empty field disables its action. */
export function useContactActions({
  name,
  phone,
  address,
  website,
}: Vendor): Record<'call' | 'map' | 'website', ContactAction> {
  const openLink = useOpenLink();

  function handleCall(): void {
    if (phone) openLink({ kind: 'phone', url: getPhoneUrl(phone), text: phone });
  }

  function handleOpenMap(): void {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    if (address) openLink({ kind: 'map', url: getMapUrl(address, platform), text: address });
  }

  function handleOpenWebsite(): void {
    if (website) openLink({ kind: 'website', url: website, text: website });
  }

  return {
    call: {
      icon: 'call-outline',
      title: 'Call',
      label: `Call ${name}`,
      disabled: !phone,
      onPress: handleCall,
    },
    map: {
      icon: 'map-outline',
      title: 'Map',
      label: `Map of ${name}`,
      disabled: !address,
      onPress: handleOpenMap,
    },
    website: {
      icon: 'globe-outline',
      title: 'Website',
      label: `Website of ${name}`,
      disabled: !website,
      onPress: handleOpenWebsite,
    },
  };
}
