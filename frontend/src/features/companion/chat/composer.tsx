import { COMPANION_LIMITS } from '@remanso/core/companion';
import { countCharacters } from '@remanso/core/text';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/button';
import { Counter, FieldError } from '@/components/field';
import { MessageBox } from '@/components/message-box';

const COUNT_FROM = COMPANION_LIMITS.message * 0.9;
/** What a browser reports for a key that an input method took. Safari has ended the composition by then. */
const INPUT_METHOD_KEY = 229;

export const isTooLong = (draft: string) => countCharacters(draft.trim()) > COMPANION_LIMITS.message;

interface ComposerProps {
  draft: string;
  onDraft(draft: string): void;
  canSend: boolean;
  onSend(): void;
  /** Given while a reply is on its way. */
  onStop?(): void;
}

export function Composer({ draft, onDraft, canSend, onSend, onStop }: ComposerProps) {
  const { t } = useTranslation();

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <>
      <MessageBox
        label={t('companion.placeholder')}
        value={draft}
        onChangeText={onDraft}
        // On a phone, Enter only ever makes a new line or picks a character.
        onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
        canSend={canSend}
        onSend={onSend}
      >
        {onStop && <IconButton look="quiet" icon="stop" label={t('companion.stop')} onPress={onStop} />}
      </MessageBox>
      {isTooLong(draft) && <FieldError message={t('problems.fields.too_long')} />}
      {countCharacters(draft) > COUNT_FROM && (
        <Counter text={draft.trim()} limit={COMPANION_LIMITS.message} />
      )}
    </>
  );
}
