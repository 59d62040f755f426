import { spacing } from '../../theme';

/**
 * Returns the scroll offset nearest to `viewport.offset` that shows `field`.
 * A field taller than the viewport shows its top.
 *
 * @param {{ top: number, height: number }} field Relative to the content.
 * @param {{ offset: number, height: number }} viewport
 */
export const getRevealOffset = (field, viewport) => {
  const minOffset = field.top + field.height + spacing.md - viewport.height;
  const maxOffset = Math.max(field.top - spacing.md, 0);
  return Math.min(Math.max(viewport.offset, minOffset), maxOffset);
};
