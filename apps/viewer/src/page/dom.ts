import { createElement as createSvgElement, type IconNode } from 'lucide';

/** Throws if index.html has no element with `id`. */
export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function createIcon(icon: IconNode): SVGElement {
  return createSvgElement(icon, { class: 'icon', 'aria-hidden': 'true' });
}

/** Leaves equal text untouched, which keeps a selection and does not repeat an announcement. */
export function setText(element: HTMLElement, text: string | undefined): void {
  element.hidden = text === undefined;
  if (element.textContent !== (text ?? '')) element.textContent = text ?? '';
}
