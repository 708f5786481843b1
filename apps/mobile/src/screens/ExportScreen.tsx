import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { OFFLINE_NOTICE } from '../api/errorMessages';
import { getErrorMessage } from '../api/errors';
import { useRequest } from '../api/useRequest';
import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { Banner } from '../design/Banner';
import { IconTile } from '../design/IconTile';
import { Panel } from '../design/Panel';
import { RouteSheet } from '../design/RouteSheet';
import { Row } from '../design/Row';
import { useTheme } from '../design/theme';
import { shareBoardImage, shareBoardText, type TextFormat } from '../exports/shareBoard';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { selectBoardRecords } from '../records/selectors';
import type { BoardRecords } from '../records/types';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';

type ExportFormat = TextFormat | 'image';

const EXPORT_OPTIONS = [
  {
    format: 'image',
    icon: 'image-outline',
    title: 'Picture (PNG)',
    description: 'For showing. No comments, and long notes are cut short',
  },
  {
    format: 'markdown',
    icon: 'format-list-bulleted',
    title: 'Markdown',
    description: 'For reading. No layout, sketches, photos or comments',
  },
  {
    format: 'canvas',
    icon: 'vector-polyline',
    title: 'JSON Canvas',
    description: 'For importing again. No sketches, photos or comments',
  },
] as const;

function ExportOptions({ records }: { records: BoardRecords }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { runRequest, isLoading, error } = useRequest();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat | null>(null);

  function exportBoard(format: ExportFormat) {
    setSelectedFormat(format);
    void runRequest(() =>
      dispatch(
        format === 'image' ? shareBoardImage(records, colors) : shareBoardText(records, format)
      )
    );
  }

  return (
    <>
      <Panel>
        {EXPORT_OPTIONS.map(({ format, icon, title, description }) => {
          const isAvailable = isOnline || format === 'image';
          const isExporting = isLoading && format === selectedFormat;
          return (
            <Row
              key={format}
              leading={<IconTile icon={icon} tone="accent" />}
              title={title}
              subtitle={isAvailable ? description : OFFLINE_NOTICE}
              trailing={
                isExporting && <ActivityIndicator aria-label="Exporting" color={colors.accent} />
              }
              hasChevron={!isExporting}
              disabled={!isAvailable || isLoading}
              onPress={() => exportBoard(format)}
            />
          );
        })}
      </Panel>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const closeRoute = useCloseRoute();
  const records = useAppSelector(state => selectBoardRecords(state, route.params.boardId));
  return (
    <RouteSheet title="Export" subtitle="The decision log stays in Holt." onClose={closeRoute}>
      {records ? <ExportOptions records={records} /> : <UnavailableBoardState />}
    </RouteSheet>
  );
}
