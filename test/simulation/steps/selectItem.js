/** Maps a step's random `index` to one of `items`; undefined if there are none. */
export const selectItem = (items, index) => items[index % items.length];
