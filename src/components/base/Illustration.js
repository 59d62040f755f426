import { Image, StyleSheet } from 'react-native';

import { images } from '../../assets/images';

/** A decorative picture from `images`, at most `width` wide. */
const Illustration = ({ name, width, style }) => {
  const { source, aspectRatio } = images[name];

  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={source}
      resizeMode="contain"
      fadeDuration={0}
      style={[styles.image, { width, height: width / aspectRatio }, style]}
    />
  );
};

export default Illustration;

const styles = StyleSheet.create({
  image: { maxWidth: '100%' },
});
