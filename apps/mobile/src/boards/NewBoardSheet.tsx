import { OFFLINE_NOTICE } from '../api/errorMessages';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { IconTile } from '../design/IconTile';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { Sheet } from '../design/Sheet';
import { useSheet } from '../design/useSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';
import { createBoard } from '../sync/boardCommands';
import { useIsOnline } from '../sync/hooks';

interface NewBoardSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NewBoardSheet({ isOpen, onClose }: NewBoardSheetProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { sheetRef, closeSheet } = useSheet();

  function getOnlineRowProps(routeName: 'DraftInterview' | 'Import' | 'Join', subtitle?: string) {
    return {
      subtitle: isOnline ? subtitle : OFFLINE_NOTICE,
      disabled: !isOnline,
      hasChevron: true,
      onPress: () =>
        closeSheet(() => {
          onClose();
          navigation.navigate(routeName);
        }),
    };
  }

  function openBlankBoard() {
    onClose();
    navigation.navigate('Board', { boardId: dispatch(createBoard('Untitled')) });
  }

  return (
    <Sheet ref={sheetRef} isOpen={isOpen} title="New board" onClose={onClose}>
      <Panel>
        <Row
          title="Start with the assistant"
          leading={<AssistantAvatar expression={isOnline ? 'curious' : 'asleep'} size={44} />}
          {...getOnlineRowProps('DraftInterview', 'One sentence, two questions')}
        />
        <Row
          title="Blank sheet"
          subtitle="Just you and the paper"
          leading={<IconTile icon="file-outline" tone="accent" />}
          hasChevron
          onPress={() => closeSheet(openBlankBoard)}
        />
      </Panel>
      <Panel>
        <Row
          title="Import a file or outline"
          icon="tray-arrow-down"
          {...getOnlineRowProps('Import')}
        />
        <Row title="Join with a link" icon="link-variant" {...getOnlineRowProps('Join')} />
      </Panel>
    </Sheet>
  );
}
