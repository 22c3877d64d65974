import type { TFunction } from 'i18next';

import type { Pooja, SamagriItem } from '@/catalog/types';
import type { Language } from '@/store/settings';

import { groupSamagri } from './samagri-groups';

/** The unchecked items as plain text for a message. `t` must translate into `language`. */
export function formatShoppingList(
  pooja: Pick<Pooja, 'title' | 'samagri'>,
  checkedItemIds: ReadonlySet<string>,
  language: Language,
  t: TFunction<'poojas'>,
): string {
  function formatItem({ name, quantity, substitute }: SamagriItem): string {
    const line = `• ${name[language]}: ${quantity[language]}`;
    if (!substitute) return line;
    return `${line}\n   ${t('samagri.substitute', { substitute: substitute[language] })}`;
  }

  const uncheckedItems = pooja.samagri.filter(({ id }) => !checkedItemIds.has(id));
  const sections = groupSamagri(uncheckedItems).map(({ id, items }) =>
    [t(`samagri.groups.${id}`), ...items.map(formatItem)].join('\n'),
  );
  return [t('samagri.shoppingListTitle', { title: pooja.title[language] }), ...sections].join(
    '\n\n',
  );
}
