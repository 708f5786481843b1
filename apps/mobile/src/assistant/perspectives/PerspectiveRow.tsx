import { ActivityIndicator } from 'react-native';

import { IconTile } from '../../design/IconTile';
import { Row } from '../../design/Row';
import { useTheme } from '../../design/theme';
import { ellipsizeText } from '../../design/unicode';
import { CUSTOM_PERSPECTIVE_APPEARANCE, type PerspectiveAppearance } from '../builtInPerspectives';

const MAX_DESCRIPTION_LENGTH = 64;

interface PerspectiveRowProps {
  name: string;
  description: string;
  appearance?: PerspectiveAppearance;
  isLoading?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function PerspectiveRow({
  name,
  description,
  appearance = CUSTOM_PERSPECTIVE_APPEARANCE,
  isLoading = false,
  ...props
}: PerspectiveRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      title={name}
      subtitle={
        isLoading ? 'Reading your card…' : ellipsizeText(description, MAX_DESCRIPTION_LENGTH)
      }
      leading={<IconTile icon={appearance.icon} tint={appearance.tint} />}
      trailing={isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      hasChevron={!isLoading && props.onPress !== undefined}
      aria-busy={isLoading}
      {...props}
    />
  );
}
