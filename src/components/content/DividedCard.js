import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** A card of edge-to-edge rows, with a divider between adjacent children. */
const DividedCard = ({ children }) => (
  <Card style={styles.card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default DividedCard;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
