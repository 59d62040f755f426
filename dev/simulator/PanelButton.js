import { Pressable, StyleSheet, Text } from 'react-native';

const PanelButton = ({ label, disabled, onPress }) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={onPress}
    style={({ pressed }) => [
      styles.button,
      (pressed || disabled) && styles.dimmed,
    ]}
  >
    <Text style={styles.label}>{label}</Text>
  </Pressable>
);

export default PanelButton;

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: '#3F3F46',
  },
  dimmed: { opacity: 0.5 },
  label: { color: '#FFFFFF', fontWeight: '600', textAlign: 'center' },
});
