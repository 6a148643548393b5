import { Share } from 'react-native';

import { systemState } from '@test/support/native/system';

import { phoneTextSharing } from '../textSharing';

test('copyText writes to the clipboard', async () => {
  await phoneTextSharing.copyText('57.7005, 11.9705');
  expect(systemState.clipboardText).toBe('57.7005, 11.9705');
});

test('shareText passes a link as the message, because Android ignores the url field', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await phoneTextSharing.shareText('https://kerteriz.example.org');
  expect(shareSpy).toHaveBeenCalledWith({ message: 'https://kerteriz.example.org' });
});
