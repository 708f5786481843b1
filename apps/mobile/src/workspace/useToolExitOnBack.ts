import { usePreventRemove } from '@react-navigation/native';

import { resetEditorState } from '../canvas/tools/editorSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';

/** Android's back button leaves the tool or selection first. Every other way out is unaffected. */
export function useToolExitOnBack(boardId: string, isToolActive: boolean): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  usePreventRemove(isToolActive, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      dispatch(resetEditorState(boardId));
    } else {
      navigation.dispatch(action);
    }
  });
}
