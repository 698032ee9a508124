import { parseSharedText } from '@downwind/core';
import type { LucideIcon } from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileDown from 'lucide-react-native/icons/file-down';
import ListEnd from 'lucide-react-native/icons/list-end';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import type { PhoneEvent } from '../phone/phoneStore';
import { Action, Card } from './controls';
import { usePhoneState, useSimulator } from './PhoneContext';

const EVENT_TYPES: Record<PhoneEvent['type'], { icon: LucideIcon; label: string }> = {
  speech: { icon: Volume2, label: 'Spoken' },
  openedUrl: { icon: ExternalLink, label: 'Opened' },
  sharedText: { icon: Share, label: 'Shared' },
  sharedFile: { icon: FileDown, label: 'Shared file' },
  textMessage: { icon: MessageSquare, label: 'Text message' },
  error: { icon: TriangleAlert, label: 'Logged error' },
};

function OutputRow({ type, text, timeMs }: PhoneEvent): ReactElement {
  const { openUrl } = useSimulator();
  const { icon: Icon, label } = EVENT_TYPES[type];
  const url = /https?:\/\/\S+/.exec(text)?.[0];
  return (
    <li>
      <Icon size={15} role="img" aria-label={label} />
      <div>
        <p>{text}</p>
        {url && (
          <div className="actions">
            {parseSharedText(url).kind === 'share' && (
              <Action label="Open in the app" onClick={() => openUrl(url)} />
            )}
            <a className="action" href={url} target="_blank" rel="noreferrer">
              Open in a tab
            </a>
          </div>
        )}
      </div>
      <time>{new Date(timeMs).toLocaleTimeString('en-GB')}</time>
    </li>
  );
}

export function OutputCard(): ReactElement {
  const events = usePhoneState((state) => state.events);
  return (
    <Card title="Output" icon={ListEnd}>
      {events.length === 0 ? (
        <p className="hint">Spoken instructions, opened URLs and sent messages appear here.</p>
      ) : (
        <ol className="output">
          {events.map((event, index) => <OutputRow key={index} {...event} />).reverse()}
        </ol>
      )}
    </Card>
  );
}
