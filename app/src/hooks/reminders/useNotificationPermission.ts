import { useEffect, useState } from 'react';
import { useDependencies } from '../../context/AppContext';

type NotificationPermission = {
  isDenied: boolean;
  /** Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
};

/** Checks again on resume, because the user can change it in Android's settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications, subscribeToResume } = useDependencies();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      void notifications
        .hasPermission()
        .then(isGranted => setIsDenied(!isGranted));
    }
    checkPermission();
    return subscribeToResume(checkPermission);
  }, [notifications, subscribeToResume]);

  return {
    isDenied,
    async requestPermission() {
      const isGranted = await notifications.requestPermission();
      setIsDenied(!isGranted);
      return isGranted;
    },
  };
}
