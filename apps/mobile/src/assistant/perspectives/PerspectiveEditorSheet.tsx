import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { LIMITS } from '../../api/generated/limits';
import {
  useDeletePerspectiveMutation,
  useSavePerspectiveMutation,
  type CustomPerspective,
} from '../../api/perspectivesApi';
import { Banner } from '../../design/Banner';
import { Button } from '../../design/Button';
import { DiscardSheet } from '../../design/DiscardSheet';
import { Sheet } from '../../design/Sheet';
import { TextField } from '../../design/TextField';
import { showToast } from '../../design/toast';
import { useSheet } from '../../design/useSheet';
import { useAppDispatch } from '../../state/hooks';
import { generateRecordId } from '../../sync/edits';

interface PerspectiveEditorSheetProps {
  /** Omit it to create one. */
  perspective?: CustomPerspective;
  onClose: () => void;
}

export function PerspectiveEditorSheet({ perspective, onClose }: PerspectiveEditorSheetProps) {
  const dispatch = useAppDispatch();
  const { sheetRef, closeSheet } = useSheet();
  const [initialForm] = useState(
    () => perspective ?? { id: dispatch(generateRecordId()), name: '', instruction: '' }
  );
  const [form, setForm] = useState(initialForm);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isValidated, setIsValidated] = useState(false);
  const [savePerspective, saving] = useSavePerspectiveMutation();
  const [deletePerspective, deletion] = useDeletePerspectiveMutation();
  const name = form.name.trim();
  const instruction = form.instruction.trim();
  const isChanged = name !== initialForm.name || instruction !== initialForm.instruction;
  const error = saving.error ?? deletion.error;

  async function submitForm() {
    setIsValidated(true);
    if (name && instruction && !(await savePerspective({ ...form, name, instruction })).error) {
      closeSheet(onClose);
    }
  }

  async function deleteWithUndo(deleted: CustomPerspective) {
    if ((await deletePerspective(deleted.id)).error) {
      return;
    }
    closeSheet(onClose);
    const restorePerspective = () =>
      savePerspective(deleted)
        .unwrap()
        .catch(cause => showToast({ message: getErrorMessage(cause), isError: true }));
    showToast({
      message: 'Perspective deleted. Its suggestions stay.',
      action: { label: 'Undo', onPress: restorePerspective },
    });
  }

  function discardChanges() {
    setIsConfirmingDiscard(false);
    closeSheet(onClose);
  }

  return (
    <Sheet
      ref={sheetRef}
      isOpen
      title={perspective ? 'Edit perspective' : 'New perspective'}
      onClose={isChanged ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button label="Save" isLoading={saving.isLoading} onPress={submitForm} />
        </>
      }
    >
      <TextField
        isRecessed
        label="Name"
        isLabelVisible
        placeholder="Health inspector"
        autoFocus={perspective === undefined}
        value={form.name}
        maxLength={LIMITS.maxPerspectiveNameLength}
        error={isValidated && !name ? 'Give it a name.' : null}
        onChangeText={text => setForm({ ...form, name: text })}
      />
      <TextField
        isRecessed
        label="How should Quibble think?"
        isLabelVisible
        multiline
        hasCounter
        placeholder="Look for hygiene risks and missing permits."
        value={form.instruction}
        maxLength={LIMITS.maxPerspectiveInstructionLength}
        error={isValidated && !instruction ? 'Say what to look for.' : null}
        style={styles.instruction}
        onChangeText={text => setForm({ ...form, instruction: text })}
      />
      {perspective && (
        <Button
          label="Delete perspective"
          icon="trash-can-outline"
          variant="ghost"
          size="small"
          isLoading={deletion.isLoading}
          onPress={() => deleteWithUndo(perspective)}
        />
      )}
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        title="Discard your changes?"
        message="They haven’t been saved yet."
        onConfirm={discardChanges}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  instruction: { minHeight: 96 },
});
