import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { CoverageList } from '../coverage/CoverageList';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { selectBoardRecords } from '../records/selectors';
import { useAppSelector } from '../state/hooks';

export function PerspectiveCoverageScreen({ route }: ScreenProps<'PerspectiveCoverage'>) {
  const records = useAppSelector(state => selectBoardRecords(state, route.params.boardId));
  return (
    <Screen title="Blind spots" isScrollable={false}>
      {records ? <CoverageList records={records} /> : <UnavailableBoardState />}
    </Screen>
  );
}
