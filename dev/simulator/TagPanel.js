import { useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';

import { normalizeTagId } from '../../src/domain/tagId';
import { generateTagId } from '../seed/generateTagId';
import PanelButton from './PanelButton';

const NFC_OPTIONS = [
  { label: 'On', value: 'available' },
  { label: 'Off', value: 'disabled' },
  { label: 'Absent', value: 'unsupported' },
];

/** Drives the fake NFC reader from a collapsible overlay. */
const TagPanel = ({ nfcReader }) => {
  const { availability, isScanning, message } = useSyncExternalStore(
    nfcReader.subscribe,
    nfcReader.getState,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [typedTagId, setTypedTagId] = useState('');
  const [previousTagIds, setPreviousTagIds] = useState([]);

  const presentTag = tagId => {
    if (tagId && nfcReader.presentTag(tagId)) {
      setPreviousTagIds(tagIds => [...new Set([tagId, ...tagIds])]);
    }
  };

  return (
    <View style={styles.overlay}>
      <PanelButton
        label={isExpanded ? 'Close' : 'NFC'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.panel}>
          <Text style={styles.text}>
            {isScanning ? message : 'The app is not scanning'}
          </Text>
          <PanelButton
            label="Present a new tag"
            disabled={!isScanning}
            onPress={() => presentTag(generateTagId())}
          />
          <TextInput
            aria-label="Tag ID"
            placeholder="Type a tag ID, then Return"
            placeholderTextColor="#52525B"
            autoCapitalize="characters"
            autoCorrect={false}
            value={typedTagId}
            onChangeText={setTypedTagId}
            onSubmitEditing={() => presentTag(normalizeTagId(typedTagId))}
            style={styles.input}
          />
          <ScrollView
            style={styles.history}
            contentContainerStyle={styles.list}
          >
            {previousTagIds.map(tagId => (
              <PanelButton
                key={tagId}
                label={tagId}
                disabled={!isScanning}
                onPress={() => presentTag(tagId)}
              />
            ))}
          </ScrollView>
          <View style={styles.row}>
            <Text style={styles.text}>NFC</Text>
            {NFC_OPTIONS.map(({ label, value }) => (
              <PanelButton
                key={value}
                label={label}
                disabled={value === availability}
                onPress={() => nfcReader.setAvailability(value)}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
};

export default TagPanel;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 128,
    right: 4,
    alignItems: 'flex-end',
    gap: 4,
    pointerEvents: 'box-none',
  },
  panel: {
    width: 256,
    gap: 8,
    padding: 12,
    borderRadius: 12,
    backgroundColor: '#18181B',
  },
  text: { color: '#FFFFFF' },
  input: {
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 8,
    color: '#18181B',
    backgroundColor: '#FFFFFF',
  },
  history: { maxHeight: 124 },
  list: { gap: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
