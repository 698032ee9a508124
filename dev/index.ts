import { PHONE_PATH } from './simulation/previewPaths';

// The simulator page embeds the phone page in an iframe. Each runs only its own code.
if (location.pathname === PHONE_PATH) {
  void import('./phone/startPhone').then(({ startPhone }) => startPhone());
} else {
  void import('./panel/startPanel').then(({ startPanel }) => startPanel());
}
