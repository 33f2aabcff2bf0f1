import { NOTE_MAX_LENGTH } from '@balise/contract/announcement';
import { characterCount } from '@balise/contract/text';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/form/form-text-field';
import { Text } from '@/components/ui/text';
import { type AnnounceForm } from '@/lib/announce-form';
import { t } from '@/lib/i18n';

export function NoteField() {
  const note = useWatch<AnnounceForm, 'note'>({ name: 'note' });
  return (
    <>
      <FormTextField
        multiline
        name="note"
        limit={NOTE_MAX_LENGTH}
        label={t('announce.note')}
        hint={t('announce.noteHint')}
        autoComplete="off"
      />
      <Text size="caption" tone="muted" className="-mt-2 text-right">
        {t('announce.noteCount', { length: characterCount(note), max: NOTE_MAX_LENGTH })}
      </Text>
    </>
  );
}
