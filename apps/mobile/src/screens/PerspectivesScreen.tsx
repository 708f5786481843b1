import { useState } from 'react';

import type { CustomPerspective } from '../api/perspectivesApi';
import { BUILT_IN_PERSPECTIVES } from '../assistant/builtInPerspectives';
import { OfflineBanner } from '../assistant/OfflineBanner';
import { CustomPerspectiveList } from '../assistant/perspectives/CustomPerspectiveList';
import { PerspectiveEditorSheet } from '../assistant/perspectives/PerspectiveEditorSheet';
import { PerspectiveRow } from '../assistant/perspectives/PerspectiveRow';
import { Panel } from '../design/Panel';
import { Screen } from '../design/Screen';
import { SectionHeader } from '../design/SectionHeader';
import { Text } from '../design/Text';
import { useIsOnline } from '../sync/hooks';

export function PerspectivesScreen() {
  const isOnline = useIsOnline();
  const [editedPerspective, setEditedPerspective] = useState<CustomPerspective | null>(null);
  return (
    <Screen title="Perspectives">
      {!isOnline && <OfflineBanner />}
      <Text variant="assistant" color="textMuted">
        Tell me who to be. The harder they are to please, the better.
      </Text>
      <CustomPerspectiveList onSelect={setEditedPerspective} />
      <SectionHeader title="Built in" />
      <Panel>
        {BUILT_IN_PERSPECTIVES.map(perspective => (
          <PerspectiveRow
            key={perspective.id}
            name={perspective.name}
            description={perspective.prompt}
            appearance={perspective}
          />
        ))}
      </Panel>
      {editedPerspective && (
        <PerspectiveEditorSheet
          perspective={editedPerspective}
          onClose={() => setEditedPerspective(null)}
        />
      )}
    </Screen>
  );
}
