import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/shared/services';
import { usePlans, useWorkspace } from '@/shared/sync';
import { Card } from '@/shared/ui/Card';
import { DayHeading } from '@/shared/ui/DayHeading';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { EntryDraft } from '../model/EntryDraft';
import type { JournalPage } from '../model/pages';
import { otherVersions } from '../model/versions';
import { excerptOf } from './excerpt';
import { OtherVersion } from './OtherVersion';

export interface PageCardProps {
  page: JournalPage;
  canEdit: boolean;
  onOpen: (page: JournalPage) => void;
  renderPhotos: (page: JournalPage) => ReactNode;
}

export const PageCard = memo(function PageCard(props: PageCardProps): ReactNode {
  const { page, canEdit, onOpen, renderPhotos } = props;
  const workspace = useWorkspace();
  const { newId } = useServices();
  const entry = usePlans((plans) => plans.find('journalEntry', page.entryKey));
  const excerpt = excerptOf(entry?.text.trim() ?? '');
  const origin = entry?.textId === entry?.generatedTextId ? 'Written with AI' : 'With AI, edited';

  return (
    <View role="group" aria-label={page.title}>
      <DayHeading
        title={page.title}
        subtitle={page.subtitle}
        detail={page.section === 'summary' ? origin : undefined}
      />
      <Card>
        <Touchable
          feedback="fill"
          disabled={!canEdit && !excerpt}
          testID="journal-page-text"
          className="min-h-[54px] flex-row items-center gap-2 p-3.5"
          onPress={() => onOpen(page)}
        >
          {!excerpt && canEdit && <Icon name="pencil-outline" size={18} tone="quiet" />}
          <Text tone={excerpt ? 'text' : 'quiet'} className="flex-1">
            {excerpt || (canEdit ? promptFor(page) : 'Nothing written')}
          </Text>
        </Touchable>
        {otherVersions(entry, entry?.textId ?? null).map((version) => (
          <View key={version.textId} className="px-2 pb-2">
            <OtherVersion
              version={version}
              canEdit={canEdit}
              draft={() => new EntryDraft(workspace, page.entryKey, newId, entry)}
            />
          </View>
        ))}
        {renderPhotos(page)}
      </Card>
    </View>
  );
});

function promptFor({ section }: JournalPage): string {
  return section === 'summary' ? 'Write about this trip' : 'Write about this day';
}
