import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../../theme';

/** A decorative Ionicons glyph in a theme `color`, given by name. */
const Icon = ({ name, size = 22, color = 'textPrimary' }) => {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
