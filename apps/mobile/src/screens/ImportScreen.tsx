import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ERROR_MESSAGES } from '../api/errorMessages';
import { getErrorMessage, type ApiError } from '../api/errors';
import { LIMITS } from '../api/generated/limits';
import { useRequest } from '../api/useRequest';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { DiscardSheet } from '../design/DiscardSheet';
import { EmptyState } from '../design/EmptyState';
import { IconTile } from '../design/IconTile';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { Screen } from '../design/Screen';
import { SectionHeader } from '../design/SectionHeader';
import { TextField } from '../design/TextField';
import { importFile, importText, type ImportResult } from '../imports/importBoard';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useAppDispatch } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';

const MAX_MEGABYTES = LIMITS.maxImportBytes / 1e6;
const TOO_LARGE_ERROR: ApiError = {
  code: 'import_refused',
  message: `This is larger than the ${MAX_MEGABYTES} MB that Holt can import.`,
};

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const isOnline = useIsOnline();
  const { runRequest, clearError, isLoading, error } = useRequest();
  const [text, setText] = useState('');
  const [result, setResult] = useState<ImportResult | null>(null);
  const discardProps = useDiscardGuard(result === null && text.trim() !== '');

  useEffect(() => {
    if (result?.warnings.length === 0) {
      navigation.replace('Board', { boardId: result.boardId });
    }
  }, [navigation, result]);

  async function chooseFile() {
    const selection = await filePicker.pickFile();
    if (selection.status === 'cancelled') {
      return;
    }
    if ((selection.file.byteCount ?? 0) > LIMITS.maxImportBytes) {
      throw TOO_LARGE_ERROR;
    }
    setResult(await dispatch(importFile(selection.file)));
  }

  if (result?.warnings.length) {
    return (
      <Screen
        title="Import"
        footer={
          <Button
            label="Open board"
            onPress={() => navigation.replace('Board', { boardId: result.boardId })}
          />
        }
      >
        <EmptyState title="Your board is ready" message="I had to adjust it to make it fit.">
          {result.warnings.map(warning => (
            <View key={warning} style={styles.warning}>
              <Banner icon="information-outline" message={warning} />
            </View>
          ))}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Import"
      footer={
        <>
          {!isOnline && <Banner icon="cloud-off-outline" message={ERROR_MESSAGES.network} />}
          {isOnline && error && (
            <Banner
              tone="danger"
              message={error.code === 'import_refused' ? error.message : getErrorMessage(error)}
            />
          )}
          <Button
            label="Import as a new board"
            disabled={!isOnline || (text.trim() === '' && !isLoading)}
            isLoading={isLoading}
            onPress={() => runRequest(async () => setResult(await dispatch(importText(text))))}
          />
        </>
      }
    >
      <Panel>
        <Row
          leading={<IconTile icon="file-import-outline" tone="accent" />}
          title="Choose a file"
          subtitle={`JSON Canvas, OPML or Markdown, up to ${MAX_MEGABYTES} MB`}
          hasChevron
          disabled={!isOnline || isLoading}
          onPress={() => runRequest(chooseFile)}
        />
      </Panel>
      <SectionHeader title="Or paste a list" />
      <TextField
        label="Text to import"
        placeholder={'Weekend market\n    Stall\n        Table and awning\n    Stock'}
        value={text}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.text}
        onChangeText={nextText => {
          clearError();
          setText(nextText);
        }}
      />
      <DiscardSheet
        {...discardProps}
        title="Discard this list?"
        message="It hasn’t been imported yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { width: 320, maxWidth: '100%' },
  text: { minHeight: 180, maxHeight: 320 },
});
