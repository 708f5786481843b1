import { useMemo, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { PanelItem } from '../design/Panel';
import { ScreenList } from '../design/ScreenList';
import { getRecord } from '../records/recordTable';
import type { BoardRecords } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { selectRecentCardChanges } from '../sync/selectors';
import { buildOutline } from './buildOutline';
import { OutlineCardMenu } from './OutlineCardMenu';
import { OutlineCardRow } from './OutlineCardRow';
import { buildOutlineRows, type OutlineRow } from './outlineRows';
import { OutlineSectionHeader } from './OutlineSectionHeader';
import { OutlineSuggestionRow } from './OutlineSuggestionRow';
import type { OutlineActions } from './useOutlineActions';

interface OutlineListProps {
  records: BoardRecords;
  canEdit: boolean;
  actions: OutlineActions;
}

export function OutlineList({ records, canEdit, actions }: OutlineListProps) {
  const recentChanges = useAppSelector(state => selectRecentCardChanges(state, records.board.id));
  const [collapsedKeys, setCollapsedKeys] = useState<ReadonlySet<string>>(new Set());
  const [menuCardId, setMenuCardId] = useState<string | null>(null);
  const sections = useMemo(() => buildOutline(records), [records]);
  const rows = useMemo(
    () => buildOutlineRows(records, sections, collapsedKeys),
    [records, sections, collapsedKeys]
  );
  const menuCard = menuCardId === null ? undefined : getRecord(records.cards, menuCardId);

  function toggleSection(key: string) {
    const keys = new Set(collapsedKeys);
    if (!keys.delete(key)) {
      keys.add(key);
    }
    setCollapsedKeys(keys);
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<OutlineRow>) {
    if (row.type === 'section') {
      return <OutlineSectionHeader row={row} onToggle={toggleSection} onOpenMenu={setMenuCardId} />;
    }
    const isLast = (rows[index + 1]?.type ?? 'section') === 'section';
    return (
      <PanelItem isFirst={rows[index - 1]?.type === 'section'} isLast={isLast}>
        {row.type === 'suggestion' ? (
          <OutlineSuggestionRow row={row} canEdit={canEdit} actions={actions} />
        ) : (
          <OutlineCardRow
            row={row}
            canEdit={canEdit}
            hasRecentChange={row.card.id in recentChanges}
            actions={actions}
            onOpenMenu={setMenuCardId}
          />
        )}
      </PanelItem>
    );
  }

  return (
    <>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
      />
      {menuCard && (
        <OutlineCardMenu
          card={menuCard}
          canEdit={canEdit}
          actions={actions}
          onClose={() => setMenuCardId(null)}
        />
      )}
    </>
  );
}
