import { screen } from '@testing-library/react-native';
import { createVendor } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { fillField, getLabels, openTab, pressControl } from '@tests/support/userActions';
import { Platform } from 'react-native';

function getListedVendorNames() {
  return getLabels('button').flatMap((label) => /^Map of (.+)/.exec(label)?.[1] ?? []);
}

test('check 7: a vendor without a phone has Call disabled, while Map and Website work', async () => {
  const { platform } = await launchApp();
  await openTab('Vendors');
  await pressControl('Add vendor');
  await fillField('Name', 'Grace Church');
  await fillField('Website', 'grace.example');
  await fillField('Address', '12 Elm St');
  await pressControl('Save');

  await pressControl('Map of Grace Church');
  await pressControl('Website of Grace Church');

  expect(screen.getByRole('button', { name: 'Call Grace Church' })).toBeDisabled();
  expect(platform.linking.openedUrls).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?q=12%20Elm%20St',
      android: 'geo:0,0?q=12%20Elm%20St',
    }),
    'https://grace.example',
  ]);
});

test('check 8: search lists the matching vendor, and Preferred lists the starred one', async () => {
  await launchApp({
    vendors: [
      createVendor({ name: 'Corner Florist', type: 'florist' }),
      createVendor({ name: 'Elm Street Deli', type: 'caterer' }),
      createVendor({ name: 'Oak Hill Chapel', preferred: true }),
    ],
  });
  await openTab('Vendors');

  await fillField('Search name, city or notes', 'deli');
  expect(getListedVendorNames()).toEqual(['Elm Street Deli']);

  await pressControl('Clear search');
  await pressControl('Preferred', 'checkbox');
  expect(getListedVendorNames()).toEqual(['Oak Hill Chapel']);
});
