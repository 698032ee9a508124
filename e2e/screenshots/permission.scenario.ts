import { test } from './fixtures';

test.describe('fresh install', () => {
  test.use({ phoneSettings: { foreground: 'undetermined', background: 'undetermined' } });

  test('explanation and background step', async ({ phone, capture }) => {
    const { t } = phone;
    await phone.tap(t('home:sharePosition'));
    await phone.waitForText(t('permission:explanation.title'));
    await capture('permission-explanation');

    await phone.tap(t('permission:continue'));
    await phone.waitForText(t('permission:background.title'));
    await capture('permission-background');
  });
});

const OBSTACLES = {
  denied: { foreground: 'denied' },
  approximate: { isPrecise: false },
  servicesOff: { areServicesEnabled: false },
} as const;

for (const [cause, phoneSettings] of Object.entries(OBSTACLES)) {
  test.describe(cause, () => {
    test.use({ phoneSettings });

    test('location needed', async ({ phone, capture }) => {
      await phone.tap(phone.t('home:sharePosition'));
      await phone.waitForText(phone.t(`permission:needed.${cause}`));
      await capture(`permission-needed-${cause}`);
    });
  });
}
