import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import { preferencesSchema, type Preferences } from '../../domain/preferences.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { getSpeechLanguageName } from './speech/speechLanguages.ts';

const APPEARANCE_NAMES: Record<Preferences['appearance'], string> = {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
};

export function PreferenceList(): ReactNode {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const { appearance, speechLocale } = useAppState((state) => state.preferences);

  async function chooseAppearance(): Promise<void> {
    const menuItems = preferencesSchema.shape.appearance.options.map((value) => ({
      value,
      label: `${value === appearance ? '✓ ' : ''}${APPEARANCE_NAMES[value]}`,
    }));
    const menuItem = await services.dialogs.chooseMenuItem(menuItems, 'Appearance');
    if (!menuItem) return;
    store.updateValue('preferences', (preferences) => {
      preferences.appearance = menuItem.value;
    });
  }

  return (
    <GroupedList title="On this iPhone">
      <ListRow icon={Bell} title="Notifications" onPress={() => navigation.navigate('NotificationSettings')} />
      <ListRow
        icon={Languages}
        title="Speech language"
        value={getSpeechLanguageName(speechLocale)}
        onPress={() => navigation.navigate('SpeechLanguage')}
      />
      <ListRow icon={SunMoon} title="Appearance" value={APPEARANCE_NAMES[appearance]} onPress={chooseAppearance} />
      <ListRow icon={HardDrive} title="Storage" onPress={() => navigation.navigate('Storage')} />
    </GroupedList>
  );
}
