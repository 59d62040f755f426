import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * Returns a stable `enqueueTag(tagId)`. Queued tags reach the latest `onTag`
 * one at a time and in order, even after unmount. React renders between two
 * tags, so a handler sees the state that the previous one set.
 *
 * @param {object} handlers
 * @param {(tagId: string) => unknown} handlers.onTag
 * @param {() => void} handlers.onError Called when `onTag` throws or rejects.
 */
export const useTagScannerQueue = handlers => {
  const handlersRef = useRef(handlers);
  const queueTailRef = useRef(Promise.resolve());
  const isMountedRef = useRef(false);
  const resolveRenderRef = useRef(null);
  const [deliveredCount, setDeliveredCount] = useState(0);

  useEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(() => {
    resolveRenderRef.current?.();
  }, [deliveredCount]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      resolveRenderRef.current?.();
    };
  }, []);

  return useCallback(tagId => {
    queueTailRef.current = queueTailRef.current.then(async () => {
      try {
        await handlersRef.current.onTag(tagId);
      } catch {
        handlersRef.current.onError();
      }
      if (isMountedRef.current) {
        await new Promise(resolve => {
          resolveRenderRef.current = resolve;
          setDeliveredCount(count => count + 1);
        });
      }
    });
  }, []);
};
