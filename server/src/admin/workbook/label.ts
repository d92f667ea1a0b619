import type { Language } from '../../enums.ts';
import { toSearchKey } from '../../text/normalize.ts';

/** A sheet name, a header or an explanation, in each language of the back office's workbooks. */
export type Label = Record<Language, string>;

/** Returns a form of `text` that ignores case, width, punctuation and remarks in parentheses. */
export function toMatchKey(text: string): string {
  return toSearchKey(text).replace(/\(.*?\)|[\p{P}\p{Cf}]/gu, '');
}

export function matchesLabel(text: string, label: Label): boolean {
  return [label.en, label.ja].map(toMatchKey).includes(toMatchKey(text));
}
