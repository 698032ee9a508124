import { selectLocationAccess } from '../features/location';
import { useFeatures } from '../hooks';
import { useAppNavigation, type LocationIntent } from './routes';

/** Returns a function that carries out an intent, or first opens the screen that asks for location. */
export function useLocationIntent(): (intent: LocationIntent) => void {
  const navigation = useAppNavigation();
  const { location, backgroundLocation, sharing, guidance } = useFeatures();

  /** Comes after the start, because sharing and guidance work without this permission. */
  function explainBackgroundPermission(purpose: 'share' | 'navigate'): void {
    const isGranted = location.store.getState().permission.background === 'granted';
    if (isGranted || backgroundLocation.store.getState().hasExplainedPermission) return;
    backgroundLocation.markPermissionExplained();
    navigation.navigate('BackgroundPermission', { purpose });
  }

  return (intent) => {
    if (selectLocationAccess(location.store.getState()) !== 'available') {
      navigation.navigate('Permission', { intent });
    } else if (intent.type === 'share') {
      sharing.startSharing();
      navigation.navigate('Share');
      explainBackgroundPermission(intent.type);
    } else if (intent.type === 'navigate') {
      guidance.startNavigation(intent.shareId, intent.profile);
      navigation.navigate('Navigation');
      explainBackgroundPermission(intent.type);
    }
  };
}
