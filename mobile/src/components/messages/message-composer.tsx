import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ValidationError } from 'yup';
import { getErrorMessage } from '@/api/error-messages';
import { type ThreadAccess, useSendMessage } from '@/api/messages';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { ActionBar } from '@/components/ui/action-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { inputStyles } from '@/components/ui/input-styles';
import { Column, Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import { longTextSchema } from '@/lib/field-schemas';

interface MessageComposerProps {
  access: ThreadAccess;
  onSent: () => void;
}

/** The draft stays in the input until the server has stored it. */
export function MessageComposer({ access, onSent }: MessageComposerProps): ReactElement {
  const sendMessage = useSendMessage(access);
  const [draft, setDraft] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasDraft = draft.trim() !== '';
  useDiscardGuard(hasDraft);

  async function sendDraft(): Promise<void> {
    setErrorMessage(null);
    try {
      await sendMessage({ text: longTextSchema.validateSync(draft) });
      // Keeps the text that was typed during the request.
      setDraft((text) => (text.startsWith(draft) ? text.slice(draft.length) : text));
      onSent();
    } catch (error) {
      setErrorMessage(error instanceof ValidationError ? error.message : getErrorMessage(error));
    }
  }

  const errorBanner = errorMessage !== null && (
    <Banner icon="alert-circle" color={colors.danger} message={errorMessage} isAnnounced />
  );
  return (
    <ActionBar summary={errorBanner}>
      <Row gap="sm" align="flex-end" isFlexible>
        <Column isFlexible>
          <Input
            aria-label="Message"
            placeholder="Write a message"
            multiline
            value={draft}
            onChangeText={setDraft}
            style={[inputStyles.text, styles.input]}
          />
        </Column>
        <Button label="Send" isDisabled={!hasDraft} onPress={sendDraft} />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  // A native multiline input grows with its text. A textarea needs `fieldSizing` to do so.
  input: { maxHeight: 132, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
