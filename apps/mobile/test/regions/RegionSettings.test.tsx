import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { createTestServices, performAction, pressButton, renderApp } from '../renderApp';
import {
  corruptFiles,
  failWrites,
  HESSE_BYTES,
  offerRegion,
  resumeWrites,
  stallWrites,
  VIEWPORT,
} from './regionFixtures';

const INSTALLED_TEXT = 'Installed · 0.1 MB Version 2027-01-01';
const DOWNLOAD_LABEL = 'Download North Yorkshire';
const DELETE_LABEL = 'Delete North Yorkshire';
let services: FakeServices;

async function openSettings(label = 'Settings') {
  const { features } = await renderApp(services);
  await pressButton(label);
  return features.regions;
}

async function downloadRegion(fields = {}) {
  offerRegion(services, fields);
  const regions = await openSettings();
  await pressButton(DOWNLOAD_LABEL);
  return regions;
}

async function offerUpdate() {
  const regions = await downloadRegion();
  offerRegion(services, { dataVersion: '2027-02-01' });
  await performAction(regions.loadOffers);
}

beforeEach(() => {
  services = createTestServices();
});

describe('Hesse', () => {
  it('is listed as not installed in a build without its package', async () => {
    await openSettings();
    expect(screen.getByText('Hesse')).toBeOnTheScreen();
    expect(screen.getByText('Not installed')).toBeOnTheScreen();
  });

  describe('when bundled', () => {
    beforeEach(() => services.regionStorage.setBundledPackage(HESSE_BYTES));

    it('shows that it is being installed', async () => {
      stallWrites(services);
      await openSettings();
      expect(screen.getByText('Installing…')).toBeOnTheScreen();
    });

    it('shows its version and size', async () => {
      await openSettings();
      expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
    });

    it('cannot be deleted', async () => {
      await openSettings();
      expect(screen.queryByRole('button', { name: 'Delete Hesse' })).toBeNull();
    });

    it('says when the copy failed', async () => {
      failWrites(services);
      await openSettings();
      expect(screen.getByText('The region could not be saved on this phone.')).toBeOnTheScreen();
    });

    async function readCorruptPage() {
      const regions = await openSettings();
      corruptFiles(services);
      await performAction(() =>
        expect(() => regions.store.getState().packages[0].findLines(VIEWPORT)).toThrow(),
      );
    }

    it('reads Damaged once a corrupt page was met', async () => {
      await readCorruptPage();
      expect(screen.getByText('Damaged or outdated')).toBeOnTheScreen();
    });

    it('is repaired without signal', async () => {
      services.fakeRelay.setOnline(false);
      await readCorruptPage();
      await pressButton(/^Install again/);
      expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
    });
  });
});

describe('list of downloads', () => {
  it('shows a placeholder while it loads', async () => {
    services.fakeRelay.intercept = () => new Promise(() => undefined);
    await openSettings();
    expect(screen.getByLabelText('Looking for more regions…')).toBeOnTheScreen();
  });

  it('says when the server offers nothing', async () => {
    await openSettings();
    expect(screen.getByText('No other regions are offered for download.')).toBeOnTheScreen();
  });

  it('says when the server cannot be reached', async () => {
    services.fakeRelay.setOnline(false);
    await openSettings();
    expect(screen.getByText('Downloads are unavailable')).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    offerRegion(services);
    services.fakeRelay.setOnline(false);
    await openSettings();
    services.fakeRelay.setOnline(true);
    await pressButton('Retry');
    expect(screen.getByText('North Yorkshire')).toBeOnTheScreen();
  });

  it.each([
    ['en-GB', 'Settings', 96_400_000, 'Not installed · 96 MB'],
    ['de-DE', 'Einstellungen', 1_240_000_000, 'Nicht installiert · 1,2 GB'],
    ['fr-FR', 'Réglages', 3_100_000, 'Non installée · 3,1 Mo'],
    ['tr-TR', 'Ayarlar', 999_600_000, 'Yüklü değil · 1 GB'],
  ])(
    'shows the size of an offer in %s',
    async (languageTag, settingsLabel, sizeBytes, expectedText) => {
      services.device.languageTags = [languageTag];
      offerRegion(services, { sizeBytes });
      await openSettings(settingsLabel);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('explains an offer of another format version instead of offering it', async () => {
    offerRegion(services, { formatVersion: 999 });
    await openSettings();
    expect(screen.getByText(/needs another version of Downwind/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: DOWNLOAD_LABEL })).toBeNull();
  });
});

describe('download', () => {
  it('shows its progress', async () => {
    stallWrites(services);
    await downloadRegion();
    expect(screen.getByRole('progressbar', { name: 'North Yorkshire' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('says when it is being checked', async () => {
    services.regionStorage.getMd5 = () => new Promise(() => undefined);
    await downloadRegion();
    expect(screen.getByText('Checking the download…')).toBeOnTheScreen();
  });

  it('is offered again after Cancel', async () => {
    stallWrites(services);
    await downloadRegion();
    await pressButton('Cancel the download of North Yorkshire');
    expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
  });

  it('names a lost connection', async () => {
    failWrites(services);
    await downloadRegion();
    expect(screen.getByText('The download failed. Check your connection.')).toBeOnTheScreen();
  });

  it('names a damaged file', async () => {
    await downloadRegion({ md5: 'wrong' });
    expect(screen.getByText('The file was damaged and has been discarded.')).toBeOnTheScreen();
  });

  it('names the space that it needs', async () => {
    services.regionStorage.capacityBytes = 50_000_000;
    await downloadRegion({ sizeBytes: 96_000_000 });
    expect(
      screen.getByText('Not enough storage. This region needs 116 MB of free space.'),
    ).toBeOnTheScreen();
  });

  it('succeeds on Retry', async () => {
    failWrites(services);
    await downloadRegion();
    resumeWrites(services);
    await pressButton('Retry');
    expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
  });
});

describe('downloaded region', () => {
  it('updates to a newer version', async () => {
    await offerUpdate();
    await pressButton(/^Update/);
    expect(screen.getByText(/Version 2027-02-01/)).toBeOnTheScreen();
  });

  it('says that it still works after a failed update', async () => {
    await offerUpdate();
    failWrites(services);
    await pressButton(/^Update/);
    expect(screen.getByText('The installed version still works.')).toBeOnTheScreen();
  });

  it('stays when the deletion is not confirmed', async () => {
    await downloadRegion();
    await pressButton(DELETE_LABEL);
    await pressButton('Keep');
    expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await downloadRegion();
    await pressButton(DELETE_LABEL);
    await pressButton(/^Delete$/);
    expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeOnTheScreen();
  });

  it('says when the deletion failed', async () => {
    await downloadRegion();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('I/O error'));
    await pressButton(DELETE_LABEL);
    await pressButton(/^Delete$/);
    expect(screen.getByText('The region could not be deleted. Try again.')).toBeOnTheScreen();
  });
});
