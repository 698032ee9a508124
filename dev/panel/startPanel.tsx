import { registerRootComponent } from 'expo';

import './controls.css';
import './page.css';
import './phoneFrame.css';
import { SimulatorPage } from './SimulatorPage';

export function startPanel(): void {
  registerRootComponent(SimulatorPage);
}
