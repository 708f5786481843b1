import { useState } from 'react';

import { toApiError } from '../../api/errors';
import { useListPerspectivesQuery, type CustomPerspective } from '../../api/perspectivesApi';
import { Panel } from '../../design/Panel';
import { Row } from '../../design/Row';
import { SectionHeader } from '../../design/SectionHeader';
import { Skeleton } from '../../design/Skeleton';
import { radii } from '../../design/tokens';
import { useIsOnline } from '../../sync/hooks';
import { useReconnectEffect } from '../../sync/useReconnectEffect';
import { RequestErrorBanner } from '../RequestErrorBanner';
import { PerspectiveEditorSheet } from './PerspectiveEditorSheet';
import { PerspectiveRow } from './PerspectiveRow';

interface CustomPerspectiveListProps {
  /** The perspective that is being asked. The other rows are disabled meanwhile. */
  loadingId?: string;
  disabled?: boolean;
  onSelect: (perspective: CustomPerspective) => void;
}

export function CustomPerspectiveList({
  loadingId,
  disabled,
  onSelect,
}: CustomPerspectiveListProps) {
  const isOnline = useIsOnline();
  const { data, error, isLoading, refetch } = useListPerspectivesQuery();
  const [isCreating, setIsCreating] = useState(false);
  useReconnectEffect(refetch);
  const isDisabled = disabled || !isOnline || loadingId !== undefined;
  return (
    <>
      <SectionHeader title="Yours" />
      {error && isOnline && <RequestErrorBanner error={toApiError(error)} onRetry={refetch} />}
      {isLoading ? (
        <Skeleton height={54} radius={radii.large} />
      ) : (
        <Panel>
          {data?.custom.map(perspective => (
            <PerspectiveRow
              key={perspective.id}
              name={perspective.name}
              description={perspective.instruction}
              isLoading={perspective.id === loadingId}
              disabled={isDisabled && perspective.id !== loadingId}
              onPress={() => onSelect(perspective)}
            />
          ))}
          <Row
            title="New perspective"
            icon="plus"
            color="accent"
            disabled={isDisabled}
            onPress={() => setIsCreating(true)}
          />
        </Panel>
      )}
      {isCreating && <PerspectiveEditorSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
