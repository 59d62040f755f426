import Illustration from './Illustration';

const RADIUS_RATIO = 0.28;

/** The app's logo on its rounded tile. */
const Logo = ({ size = 48 }) => (
  <Illustration
    name="logo"
    width={size}
    style={{ borderRadius: size * RADIUS_RATIO }}
  />
);

export default Logo;
