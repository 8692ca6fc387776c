import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import Chip from '@/components/common/Chip';
import IconButton from '@/components/common/IconButton';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import SectionTitle from '@/components/common/SectionTitle';
import TextField from '@/components/common/TextField';
import EntrySummary from '@/components/history/EntrySummary';
import HelpChoices from '@/components/history/HelpChoices';
import {useDateFormats} from '@/hooks/useDateFormats';
import {useEntryDraft} from '@/hooks/useEntryDraft';
import {MAX_NOTE_LENGTH} from '@/types/bounds';
import {type LogEntry, OUTCOMES} from '@/types/history';
import {dateOfDay} from '@/utils/days';

type Props = {entry: LogEntry};

export default function EntryEditor({entry}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();
  const {draft, noteError, change, save, remove} = useEntryDraft(entry);
  const {width, height} = useWindowDimensions();
  const form = useRef<ScrollView>(null);
  const isTyping = useRef(false);

  // The keyboard shortens the form, and the note is its last field.
  function keepNoteInView() {
    if (isTyping.current) form.current?.scrollToEnd();
  }

  // In landscape, a footer over the keyboard would leave no room for the note.
  const isLandscape = width > height;
  const saveButton = <PillButton label={t('common.save')} onPress={save} />;

  return (
    <Screen
      title={t('entry.title')}
      action={
        <View className="flex-row gap-2">
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('entry.delete')}
            onPress={remove}
          />
          {isLandscape && saveButton}
        </View>
      }
      footer={!isLandscape && saveButton}
    >
      <ScrollView
        ref={form}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-5 pb-2"
        onLayout={keepNoteInView}
        onContentSizeChange={keepNoteInView}
      >
        <SectionTitle title={formats.day(dateOfDay(entry.filedOn))} />
        <View className="rounded-card border border-divider bg-panel px-3.5 py-2.5">
          <EntrySummary entry={draft} />
        </View>
        <SectionTitle title={t('entry.outcome')} />
        <View className="flex-row flex-wrap gap-x-2">
          {OUTCOMES.map(outcome => (
            <Chip
              key={outcome}
              label={t(`entry.outcomes.${outcome}`)}
              isSelected={outcome === draft.outcome}
              onPress={() => change({outcome})}
            />
          ))}
        </View>
        <SectionTitle title={t('entry.help')} />
        <HelpChoices chosen={draft.help} onChoose={help => change({help})} />
        <TextField
          multiline
          label={t('entry.note')}
          placeholder={t('entry.noteExample')}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.note}
          error={noteError}
          onChangeText={note => change({note})}
          onFocus={() => (isTyping.current = true)}
          onBlur={() => (isTyping.current = false)}
        />
      </ScrollView>
    </Screen>
  );
}
