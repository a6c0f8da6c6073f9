import { useEffect, useId, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Button } from './Button';
import { dialogStore } from './dialogs';
import { Input, InputBox } from './Input';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Body, Heading, Label } from './Text';
import { useRoom } from './useRoom';

const PANEL_CONTENT = { padding: 20, gap: 16 };

function Dialog({ title, message, typedWord, choices, answer }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // In a short window the keyboard would push the warning out of sight before it is read.
  const { isShort } = useRoom();
  const isLocked = Boolean(typedWord) && typed.trim().toUpperCase() !== typedWord.toUpperCase();
  const prompt = t('confirm.typeWord', { word: typedWord });
  return (
    <Overlay aria-label={title} onRequestClose={() => answer(null)}>
      <Scrim behavior="padding">
        <Panel>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={PANEL_CONTENT}>
            <Stack gap={6}>
              <Heading role="heading" aria-level={2}>
                {title}
              </Heading>
              {Boolean(message) && <Body tone="quiet">{message}</Body>}
            </Stack>
            {Boolean(typedWord) && (
              <Stack gap={6}>
                <Label>{prompt}</Label>
                <InputBox>
                  <Input
                    aria-label={prompt}
                    value={typed}
                    onChangeText={setTyped}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    autoFocus={!isShort}
                  />
                </InputBox>
              </Stack>
            )}
            <Stack gap={8}>
              {choices.map(({ value, label, variant }) => (
                <Button key={label} label={label} variant={variant} disabled={isLocked} onPress={() => answer(value)} />
              ))}
              <Button label={t('cancel')} variant="text" onPress={() => answer(null)} />
            </Stack>
          </ScrollView>
        </Panel>
      </Scrim>
    </Overlay>
  );
}

/** iOS shows a modal over another only from inside it, so every open sheet has a host and the newest one draws the question. */
export function DialogHost() {
  const id = useId();
  const { question, hosts } = useSyncExternalStore(dialogStore.subscribe, dialogStore.read);
  useEffect(() => dialogStore.addHost(id), [id]);
  return question && hosts.at(-1) === id ? <Dialog {...question} /> : null;
}

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled.View`
  width: 88%;
  max-width: 400px;
  max-height: 86%;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors[theme.dark ? 'card' : 'sheet']};
`;
