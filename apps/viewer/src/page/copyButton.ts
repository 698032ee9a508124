import { Check, Copy } from 'lucide';
import type { Localization } from '../localization';
import { createIcon } from './dom';

const CONFIRMATION_DURATION_MS = 2_000;

/** Makes `button` copy the text of `source`. */
export function initializeCopyButton(
  button: HTMLElement,
  source: HTMLElement,
  { t }: Localization,
): void {
  function renderButton(isCopied: boolean): void {
    button.replaceChildren(createIcon(isCopied ? Check : Copy));
    button.title = t(isCopied ? 'action.copied' : 'action.copy');
    button.setAttribute('aria-label', button.title);
  }

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(source.textContent);
      renderButton(true);
      setTimeout(() => renderButton(false), CONFIRMATION_DURATION_MS);
    } catch {
      // Messengers' built-in browsers deny clipboard access. Selected text can be copied manually.
      getSelection()?.selectAllChildren(source);
    }
  }

  renderButton(false);
  button.addEventListener('click', () => void copyText());
}
