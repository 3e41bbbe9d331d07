import { COMPANION_LIMITS } from '@remanso/core/companion';
import { countCharacters } from '@remanso/core/text';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/button';
import { Counter, FieldError, Input } from '@/components/field';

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
  // On a phone the box grows by itself, and Enter only ever makes a new line or picks a character.
  const inBrowser = Platform.OS === 'web' && { numberOfLines: 1, onKeyPress: sendOnEnter };

  return (
    <>
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label={t('companion.placeholder')}
          placeholder={t('companion.placeholder')}
          value={draft}
          onChangeText={onDraft}
          className="max-h-32 flex-1 web:[field-sizing:content]"
          {...inBrowser}
        />
        {onStop && (
          <IconButton
            look="quiet"
            icon="stop"
            label={t('companion.stop')}
            onPress={onStop}
            className="mb-0.5"
          />
        )}
        <IconButton
          look="action"
          icon="arrow-up"
          label={t('common.send')}
          disabled={!canSend}
          onPress={onSend}
          className="mb-0.5"
        />
      </View>
      {isTooLong(draft) && <FieldError message={t('problems.fields.too_long')} />}
      {countCharacters(draft) > COUNT_FROM && (
        <Counter text={draft.trim()} limit={COMPANION_LIMITS.message} />
      )}
    </>
  );
}
