import type { TestAction } from '@cuebird/domain/word-tests/testSession';
import { useEffect, useRef, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

interface Props {
  draft: string;
  dispatch: Dispatch<TestAction>;
}

/**
 * An invisible field that receives a hardware keyboard's keys. The system's on-screen keyboard
 * stays closed, because its suggestions would reveal the answer.
 */
export function HardwareKeyInput({ draft, dispatch }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const inputRef = useRef<TextInput>(null);
  // Pressing an on-screen key can take the focus away.
  useEffect(() => inputRef.current?.focus(), [draft]);
  return (
    <TextInput
      ref={inputRef}
      aria-label={t('question.answerField')}
      value={draft}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      disableKeyboardShortcuts
      submitBehavior="submit"
      style={styles.input}
      onChangeText={(text) => dispatch({ type: 'draftChanged', draft: text })}
      onSubmitEditing={() => dispatch({ type: 'draftSubmitted' })}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
