import { useState } from 'react';

/** Returns `[height, handleLayout]` for a view's `onLayout` prop. */
export const useLayoutHeight = initialHeight => {
  const [height, setHeight] = useState(initialHeight);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that the navigator has hidden reports a height of 0.
    if (layout.height > 0) {
      setHeight(Math.round(layout.height));
    }
  };

  return [height, handleLayout];
};
