import type { ReactNode } from 'react';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { getSpeechLanguageName, SPEECH_LANGUAGES } from './speechLanguages.ts';
import { SpeechModelBanner } from './SpeechModelBanner.tsx';

export function SpeechLanguageScreen(): ReactNode {
  const { store, services } = useRuntime();
  const speechLocale = useAppState(({ preferences }) => preferences.speechLocale);
  const deviceLocale = services.getDeviceLocale();
  const effectiveLocale = speechLocale ?? deviceLocale;

  function selectLocale(locale: string | null): void {
    store.updateValue('preferences', (preferences) => {
      preferences.speechLocale = locale;
    });
  }

  return (
    <Screen header={<NavigationBar />} footer={<SpeechModelBanner key={effectiveLocale} locale={effectiveLocale} />}>
      <Title>Speech language</Title>
      <Text color="textSecondary">For new ideas and their captions. Earlier ideas keep their language.</Text>
      <GroupedList>
        {[null, ...Object.keys(SPEECH_LANGUAGES)].map((locale) => (
          <ListRow
            key={locale ?? 'device'}
            title={getSpeechLanguageName(locale)}
            subtitle={locale === null ? `Same as your iPhone: ${getSpeechLanguageName(deviceLocale)}` : undefined}
            isSelected={locale === speechLocale}
            onPress={() => selectLocale(locale)}
          />
        ))}
      </GroupedList>
    </Screen>
  );
}
