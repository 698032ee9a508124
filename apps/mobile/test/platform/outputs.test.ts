import nativeClipboard from 'expo-clipboard/build/ExpoClipboard';
import { File } from 'expo-file-system';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import nativeSms from 'expo-sms/build/ExpoSMS';
import { Linking, Share } from 'react-native';

import { clipboard } from '../../src/platform/clipboard';
import { linkHandler } from '../../src/platform/linkHandler';
import { shareSheet } from '../../src/platform/shareSheet';

const LINK = 'https://downwind.example/s/k7Qm2xHd81aaaaaaaaaaa';
const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

beforeEach(() => jest.clearAllMocks());

describe('share sheet', () => {
  it('shares text as a message, which both systems support', async () => {
    await shareSheet.shareText(LINK);
    expect(share).toHaveBeenCalledWith({ message: LINK });
  });

  it('shares the latest text of a file that was shared before', async () => {
    const file = { fileName: 'flight.gpx', mimeType: 'application/gpx+xml' };
    await shareSheet.shareFile({ ...file, text: 'first' });
    await shareSheet.shareFile({ ...file, text: 'second' });
    const [uri, options] = nativeSharing.shareAsync.mock.lastCall;
    expect([await new File(uri).text(), options]).toEqual(['second', { mimeType: file.mimeType }]);
  });

  it('opens the SMS composer with no recipient', async () => {
    nativeSms.isAvailableAsync.mockResolvedValueOnce(true);
    await shareSheet.composeTextMessage('Landed');
    expect(nativeSms.sendSMSAsync).toHaveBeenCalledWith([], 'Landed', {});
  });

  it('opens the share sheet on a device without SMS', async () => {
    nativeSms.isAvailableAsync.mockResolvedValueOnce(false);
    await shareSheet.composeTextMessage('Landed');
    expect(share).toHaveBeenCalledWith({ message: 'Landed' });
  });
});

describe('clipboard', () => {
  it('returns the empty text of a denied paste', async () => {
    jest.mocked(nativeClipboard.getStringAsync).mockResolvedValueOnce('');
    expect(await clipboard.getText()).toBe('');
  });

  it('copies text', async () => {
    await clipboard.setText(LINK);
    expect(nativeClipboard.setStringAsync).toHaveBeenCalledWith(LINK, {});
  });
});

describe('link handler', () => {
  it('returns the URL of a cold start with its fragment', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${LINK}#49.8,8.8`);
    expect(await linkHandler.getInitialUrl()).toBe(`${LINK}#49.8,8.8`);
  });

  it('passes on the URL of a warm start', () => {
    const listener = jest.fn();
    linkHandler.subscribeToUrls(listener);
    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: LINK });
    expect(listener).toHaveBeenCalledWith(LINK);
  });

  it('rejects a URL that no app opens, without quoting its coordinates', async () => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('Could not open URL geo:49.856,8.8135'));
    await expect(linkHandler.openUrl('geo:49.856,8.8135')).rejects.toEqual(
      new Error('No installed app opens a URL with scheme geo'),
    );
  });

  it('opens the system settings', async () => {
    await linkHandler.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
