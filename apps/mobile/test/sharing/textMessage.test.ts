import { LANGUAGES, parseSharedText } from '@downwind/core';

import { createFakeServices } from '../fakes/createFakeServices';
import { createSharingPilot } from './createPilot';

/** The basic table of 3GPP TS 23.038, whose characters count as one each. */
const GSM_7_BIT_PATTERN =
  /^[@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&'()*+,\-./0-9:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]+$/;
const LONGEST_API_URL = 'https://'.padEnd(42, 'a') + '.example';
const LONGEST_POSITION = { lat: -45.12345, lon: -170.54321, accuracyM: 123_456 };

async function composeTextMessage(language: string, isLanded: boolean) {
  const services = { ...createFakeServices(), apiUrl: LONGEST_API_URL };
  services.device.languageTags = [language];
  const pilot = await createSharingPilot(services);
  await pilot.flight.emitFix(LONGEST_POSITION);
  pilot.sharing.setLanded(isLanded);
  await pilot.sharing.sendPositionByTextMessage();
  return { text: pilot.shareSheet.textMessages[0], shareId: pilot.getActiveShare().id };
}

describe.each(LANGUAGES)('the text message in %s', (language) => {
  it.each([false, true])('fits one SMS when isLanded is %s', async (isLanded) => {
    const { text } = await composeTextMessage(language, isLanded);
    expect(text).toMatch(GSM_7_BIT_PATTERN);
    expect(text.length).toBeLessThanOrEqual(160);
  });

  it('has a readable time and coordinates', async () => {
    const { text } = await composeTextMessage(language, true);
    expect(text).toMatch(/\d\d:\d\d ?: -45\.12345, -170\.54321\n/);
  });

  it('opens as the share with its position when pasted whole', async () => {
    const { text, shareId } = await composeTextMessage(language, true);
    expect(parseSharedText(text)).toMatchObject({
      shareId,
      textMessageFix: {
        ...LONGEST_POSITION,
        isLanded: true,
        recordedAt: '2027-06-12T04:00:05.000Z',
      },
    });
  });
});
