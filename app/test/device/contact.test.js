import { Linking } from 'react-native';
import { openDialler, openMail, openWhatsApp } from '../../src/services/device/contact';

test.each([
  [openDialler, '+919876543210', 'tel:+919876543210'],
  [openWhatsApp, '+919876543210', 'https://wa.me/919876543210'],
  [openMail, 'priya@example.org', 'mailto:priya@example.org'],
  [openMail, 'a?bcc=b&c@example.org', 'mailto:a%3Fbcc%3Db%26c@example.org'],
])('%p opens %s as %s', async (open, value, link) => {
  Linking.openURL.mockResolvedValue(true);
  expect(await open(value)).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});

test('a device with no dialler answers false', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect(await openDialler('+919876543210')).toBe(false);
});
