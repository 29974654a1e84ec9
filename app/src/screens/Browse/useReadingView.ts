import { useNavigation } from '@react-navigation/native';
import { DISCIPLINE_NAMES } from '@releve/core';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import type { ListedCard } from '@/browse/listReducer';
import { useBrowseList } from '@/browse/listStore';
import { createReadingView } from '@/browse/readingView';
import { useClock } from '@/stores/clock';
import { currentLocale } from '@/stores/language';
import { announce } from '@/utils/announce';
import { awayText, whenText } from '@/utils/requestText';

function arrivalText([card, ...others]: ListedCard[]) {
  if (!card || others.length > 0) return t('browse.newClasses', { count: others.length + 1 });
  const locale = currentLocale();
  const line = [DISCIPLINE_NAMES[locale][card.discipline], whenText(card, locale), awayText(card, locale)];
  return t('browse.newClass', { line: line.join(', ') });
}

export function useReadingView() {
  const navigation = useNavigation();
  const [view] = useState(() =>
    createReadingView(useBrowseList, (cards) => {
      if (navigation.isFocused()) announce(arrivalText(cards));
    }),
  );
  useEffect(() => view.follow(), [view]);
  useEffect(() => useClock.subscribe(() => view.redraw()), [view]);
  return view;
}
