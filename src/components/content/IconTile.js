import { StyleSheet } from 'react-native';

import { radii, sizes, tones } from '../../theme';
import GradientFill from '../base/GradientFill';
import Icon from '../base/Icon';
import IconBadge from './IconBadge';

/** An icon on the green gradient tile, or on a flat tile in `tone`. */
const IconTile = ({ icon, tone }) => (
  <IconBadge tone={tone} size={sizes.iconTile} style={styles.tile}>
    {!tone && (
      <GradientFill
        isDiagonal
        startColor="tileStart"
        endColor="tileEnd"
        style={styles.tile}
      />
    )}
    <Icon name={icon} color={tone ? tones[tone].foreground : 'onTile'} />
  </IconBadge>
);

export default IconTile;

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile },
});
