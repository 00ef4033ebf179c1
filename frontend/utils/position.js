import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const POSITION_TIMEOUT_MS = 8000;

// Five decimals are about a metre.
const rounded = (degrees) => Number(degrees.toFixed(5));

/** Resolves to `{ position }`, or to `{ problem: 'unavailable' }`. It shows no dialog. */
export async function readPosition({ precise = false, mayShowUserSettingsDialog = false } = {}) {
  try {
    const { coords } = await getCurrentPositionAsync({
      accuracy: precise ? Accuracy.High : Accuracy.Balanced,
      mayShowUserSettingsDialog,
      // Read by browsers only, where a position of any age would otherwise do.
      maximumAge: precise ? 0 : 60_000,
    });
    return { position: { lat: rounded(coords.latitude), lng: rounded(coords.longitude) } };
  } catch {
    return { problem: 'unavailable' };
  }
}

/** Asks for permission first, so the problem may also be 'denied'. It may never resolve. */
export async function requestPosition({ precise } = {}) {
  const permission = await requestForegroundPermissionsAsync().catch(() => null);
  if (!permission) return { problem: 'unavailable' };
  if (permission.status !== 'granted') return { problem: 'denied' };
  return readPosition({ precise, mayShowUserSettingsDialog: true });
}
