import type { Niche } from '@creator/contracts/niches';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { NicheGrid } from '../../components/NicheGrid.tsx';
import { TopicsField } from '../../components/TopicsField.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import { FormSection } from './FormSection.tsx';

type BrandContentFieldsProps = {
  niche: Niche | null;
  topics: string;
  onChange: (changes: { niche?: Niche; topics?: string }) => void;
};

/** The niche and topics as two rows. The one that is being edited, or is still unanswered, opens below them. */
export function BrandContentFields({ niche, topics, onChange }: BrandContentFieldsProps): ReactNode {
  const [openField, setOpenField] = useState<'niche' | 'topics' | null>(niche === null ? 'niche' : null);

  function selectNiche(selectedNiche: Niche): void {
    onChange({ niche: selectedNiche });
    setOpenField('topics');
  }

  return (
    <>
      {niche !== null && (
        <GroupedList>
          {openField !== 'niche' && (
            <ListRow
              icon={Compass}
              title="Niche"
              value={NICHE_LIBRARY[niche].label}
              onPress={() => setOpenField('niche')}
            />
          )}
          {openField !== 'topics' && (
            <ListRow icon={MessageCircle} title="Topics" value={topics} onPress={() => setOpenField('topics')} />
          )}
        </GroupedList>
      )}
      {openField === 'niche' && (
        <FormSection title="Niche">
          <NicheGrid selectedNiche={niche} onSelect={selectNiche} />
        </FormSection>
      )}
      {openField === 'topics' && niche !== null && (
        <FormSection title="Topics" note="The week plan is built from these.">
          <TopicsField niche={niche} topics={topics} onChange={(text) => onChange({ topics: text })} />
        </FormSection>
      )}
    </>
  );
}
