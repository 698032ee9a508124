import { useCallback, useState } from 'react';

export interface CameraFollow {
  isFollowing: boolean;
  suspendFollowing: () => void;
  resumeFollowing: () => void;
}

/** Whether the camera follows its target. A pan suspends that until the user recenters. */
export function useCameraFollow(): CameraFollow {
  const [isFollowing, setIsFollowing] = useState(true);
  const suspendFollowing = useCallback(() => setIsFollowing(false), []);
  const resumeFollowing = useCallback(() => setIsFollowing(true), []);
  return { isFollowing, suspendFollowing, resumeFollowing };
}
