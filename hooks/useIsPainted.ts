import { useEffect, useState } from 'react';

/** Returns false until the caller's first frame is on screen. A deferred render can still come before that frame. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    // The outer callback runs just before the first frame is drawn.
    let requestId = requestAnimationFrame(() => {
      requestId = requestAnimationFrame(() => setIsPainted(true));
    });
    return () => cancelAnimationFrame(requestId);
  }, []);
  return isPainted;
}
