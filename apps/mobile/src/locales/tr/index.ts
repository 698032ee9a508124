import { coreResources } from '@downwind/core';

import common from './common.json';
import crew from './crew.json';
import guidance from './guidance.json';
import home from './home.json';
import permission from './permission.json';
import pilot from './pilot.json';
import regions from './regions.json';
import settings from './settings.json';

export const tr = {
  core: coreResources.tr,
  common,
  crew,
  guidance,
  home,
  permission,
  pilot,
  regions,
  settings,
};
